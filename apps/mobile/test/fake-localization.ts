export const getLocales = () => [{ measurementSystem: "metric" }];
export const getCalendars = () => [{ firstWeekday: 2 }];
