export const settlements = {
    title: 'Settled Schedules'
};
