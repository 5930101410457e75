/** The first letters of the first two words, without Portuguese connectives: "MS" for "Maria da Silva". */
export function getInitials(name: string): string {
    const words =
        name
            .normalize()
            .toUpperCase()
            .match(/[\dA-ZÀ-Þ]\S*/g) ?? [];
    return words
        .filter((word) => !/^(D[AEO]S?|E)$/.test(word))
        .slice(0, 2)
        .map((word) => word[0])
        .join('');
}
