import { deleteDoc, doc, setDoc } from 'firebase/firestore';

import { describeStudentQuery } from './students';

export const queryProgressNotes = (student, maxCount) =>
    describeStudentQuery('progressNotes', student, { order: ['createdAt', 'desc'], maxCount });

export const createProgressNote = ({ db }, note) => setDoc(doc(db, 'progressNotes', note.id), note);

export const deleteProgressNote = ({ db }, { id }) => deleteDoc(doc(db, 'progressNotes', id));
