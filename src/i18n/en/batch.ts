export const batch = {
    select: 'Select'
};
