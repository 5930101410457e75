import { useEffect, useRef, useState } from 'react';
import type { NavigationContainerRef } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';

import { useHasOpenSheet } from '@/components/sheet/openSheets';
import type { RouteParams } from '@/constants/routes';
import { containsSetupLink } from '@/features/settings/setupLink';
import { useServices } from '@/services/servicesContext';

/** Opens Settings for a setup link, once no sheet is open. No other route can be reached by a link. */
export function useSetupLinks(navigation: NavigationContainerRef<RouteParams>) {
    const { deepLinks } = useServices();
    const hasOpenSheet = useHasOpenSheet();
    const [params, setParams] = useState<RouteParams['Settings']>();
    const handledParamsRef = useRef(params);

    useEffect(() => {
        function handleUrl(url: string | null) {
            if (url !== null && containsSetupLink(url)) {
                setParams({ setupLink: url, linkId: nanoid() });
            }
        }
        void deepLinks.getInitialUrl().then(handleUrl);
        return deepLinks.subscribe(handleUrl);
    }, [deepLinks]);

    useEffect(() => {
        if (params !== handledParamsRef.current && !hasOpenSheet) {
            handledParamsRef.current = params;
            navigation.navigate('Settings', params);
        }
    }, [hasOpenSheet, navigation, params]);
}
