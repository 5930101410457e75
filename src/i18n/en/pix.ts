export const pix = {
    title: 'PIX'
};
