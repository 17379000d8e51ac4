/** How a roster names classes and stops. Each item has several labels, from short to exact. */
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';

import { createFormatters } from '../formatters.js';
import { LANGUAGES } from '../languages.js';
import { listStops } from '../shuttle/stops.js';
import { MAX_STUDENT_CLASS_COUNT } from '../students/student.js';

/** Returns `text` without the differences of case, width, spacing and punctuation. */
export const toMatchKey = (text) =>
    text
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[\s\p{P}]/gu, '');

/** Returns a function from a label to the `items` that have it. */
const createLabelLookup = (items, listLabels) => {
    const itemsByKey = new Map();
    for (const item of items) {
        for (const key of new Set(listLabels(item).map(toMatchKey))) {
            itemsByKey.set(key, [...(itemsByKey.get(key) ?? []), item]);
        }
    }
    return (label) => itemsByKey.get(toMatchKey(label)) ?? [];
};

const listClassLabels = ({ title, weekday, start }, language) => {
    const weekdayName = createFormatters(language).formatShortWeekday(weekday);
    return [title, `${title} (${weekdayName})`, `${title} (${weekdayName} ${start})`];
};

const listStopLabels = ({ label, routeName }) => [label, `${label} (${routeName})`];

export const createClassLookup = (classSessions) =>
    createLabelLookup(classSessions, (classSession) =>
        LANGUAGES.flatMap((language) => listClassLabels(classSession, language)),
    );

export const createStopLookup = (routes) => createLabelLookup(listStops(routes), listStopLabels);

/** A comma or a slash separates two labels, unless it is part of a class's title. */
const splitClassLabels = (text, findClasses) =>
    text
        .split(';')
        .flatMap((part) => (findClasses(part).length > 0 ? part : part.split(/[,/](?![^(]*\))/)))
        .map((label) => label.trim())
        .filter(Boolean);

/** Returns `{ classSessions }` or `{ error }`. A title stands for its class on every weekday. */
export const resolveClasses = (text, findClasses) => {
    const labels = splitClassLabels(text, findClasses);
    for (const label of labels) {
        const matches = findClasses(label);
        if (matches.length === 0) {
            return { error: { field: 'classes', reason: 'unknownClass', value: label } };
        }
        if (uniqBy(matches, 'weekday').length < matches.length) {
            return { error: { field: 'classes', reason: 'ambiguousClass', value: label } };
        }
    }
    const classSessions = uniq(labels.flatMap(findClasses));
    return classSessions.length > MAX_STUDENT_CLASS_COUNT
        ? { error: { field: 'classes', reason: 'tooMany', value: text } }
        : { classSessions };
};

/** Returns `{ stopId }` or `{ error }`. */
export const resolveStop = (label, findStops) => {
    if (label === '') {
        return { stopId: null };
    }
    const stops = findStops(label);
    if (stops.length === 1) {
        return { stopId: stops[0].id };
    }
    const reason = stops.length === 0 ? 'unknownStop' : 'ambiguousStop';
    return { error: { field: 'stop', reason, value: label } };
};

/** Returns the shortest text that `resolveClasses` resolves to `classSessions`. */
export const formatClasses = (classSessions, findClasses, language) => {
    const isExact = (label) => findClasses(label).every((match) => classSessions.includes(match));
    const shortestLabels = classSessions.map((classSession) => {
        const labels = listClassLabels(classSession, language);
        return labels.find(isExact) ?? labels.at(-1);
    });
    return uniq(shortestLabels).join('; ');
};

export const formatStop = (stop, findStops) => {
    const [shortLabel, exactLabel] = listStopLabels(stop);
    return findStops(shortLabel).length === 1 ? shortLabel : exactLabel;
};
