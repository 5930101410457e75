import type { StackScreenProps } from '@react-navigation/stack';

export interface RecordDetailParams {
    /** Key of a record in the `trackedRecords` slice. */
    recordKey: string;
    /** Whether the list was offline. The detail then starts offline too. */
    wasOffline: boolean;
}

export type RouteParams = {
    Settings: { setupLink: string; linkId: string } | undefined;
    Login: undefined;
    SecondFactor: { username: string; wasTrustRejected: boolean };
    Menu: undefined;
    SpbList: undefined;
    SpbDetail: RecordDetailParams;
    PixList: undefined;
    PixDetail: RecordDetailParams;
    SettlementList: undefined;
    SettlementDetail: RecordDetailParams;
    Tokens: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = StackScreenProps<RouteParams, Name>;
