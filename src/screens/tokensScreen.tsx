import { TokenList } from '@/features/tokens/tokenList';

/** Tokens belong to the user, so a company switch does not reset this screen. */
export function TokensScreen() {
    return <TokenList />;
}
