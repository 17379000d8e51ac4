import { combineDateAndTime, getNextDateOnWeekday } from '../dates.js';
import { joinDetails } from '../formatters.js';

/** Returns the next occurrence of `classSession`, from which a calendar repeats it weekly. */
export const toCalendarEvent = ({ title, room, weekday, start, end }, academy, today) => {
    const date = getNextDateOnWeekday(today, weekday);
    return {
        title,
        location: joinDetails(academy.name, room),
        startInstant: combineDateAndTime(date, start),
        endInstant: combineDateAndTime(date, end),
    };
};
