// A closed tab cannot ring. In the browser, the calendar file does this job.
export const canRemind = false;
export const remindedEventIds = async () => [];
export const cancelReminder = async () => {};
export const scheduleReminder = async () => {};
