export const recovery = {
    storage: {
        title: 'Rubrica could not read its data',
        message: 'Nothing was erased. Try again, or restart the phone.'
    },
    crash: {
        title: 'Something went wrong',
        message: 'If you were approving or paying, check its status before you try again.'
    },
    restart: 'Reopen Rubrica'
};
