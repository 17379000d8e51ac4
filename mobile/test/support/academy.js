import { DEV_CLIENT_CONFIG, HOST, PORTS } from '@madang/dev/environment';
import { getToday, getWeekday, MINUTE_MS, systemClock, toInstant } from '@madang/domain/dates';
import { generateId } from '@madang/domain/ids';
import {
    buildAcademy,
    buildClassSession,
    buildMember,
    buildRideEvent,
    buildShuttleRoute,
    buildShuttleRun,
    buildStudent,
} from '@madang/domain/test/builders';
import { waitFor } from '@testing-library/react-native';
import { deleteApp, initializeApp } from 'firebase/app';
import {
    collection,
    connectFirestoreEmulator,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    getFirestore,
    query,
    setDoc,
    where,
} from 'firebase/firestore/lite';

const SIGN_UP_URL = `http://${HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=test`;

export const TODAY = getToday(systemClock);

// The emulator lets the token `owner` bypass the security rules.
const adminApp = initializeApp(DEV_CLIENT_CONFIG.firebase, 'admin');
const db = getFirestore(adminApp);
connectFirestoreEmulator(db, HOST, PORTS.firestore, { mockUserToken: 'owner' });
afterAll(() => deleteApp(adminApp));

export const createCredentials = () => ({
    email: `${generateId().toLowerCase()}@madang.test`,
    password: generateId(),
});

export const createAccount = async () => {
    const credentials = createCredentials();
    const response = await fetch(SIGN_UP_URL, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(credentials),
    });
    return { ...credentials, authUserId: (await response.json()).localId };
};

export const readDocument = async (collectionName, id) =>
    (await getDoc(doc(db, collectionName, id))).data();

export const deleteDocument = (collectionName, id) => deleteDoc(doc(db, collectionName, id));

/** Stores a new academy with one member of each role, and returns helpers bound to it. */
export const createTestAcademy = async (overrides) => {
    const academy = buildAcademy(overrides);
    const academyId = academy.id;

    const addDocument = async (collectionName, fields) => {
        await setDoc(doc(db, collectionName, fields.id), { ...fields, academyId });
        return { ...fields, academyId };
    };
    /** Returns the member with the credentials of its `account`, which is new unless given. */
    const addMember = async (fields, account) => {
        const { authUserId, email, password } = account ?? (await createAccount());
        return {
            ...(await addDocument('members', buildMember({ ...fields, academyId, authUserId }))),
            email,
            password,
        };
    };
    const listDocuments = async (collectionName) => {
        const { docs } = await getDocs(
            query(collection(db, collectionName), where('academyId', '==', academyId)),
        );
        return docs.map((snapshot) => snapshot.data());
    };

    const [operator, instructor, parent] = await Promise.all([
        addMember({ role: 'operator', name: 'Minji Kang' }),
        addMember({ role: 'instructor', name: 'Sora Yoon' }),
        addMember({ role: 'parent' }),
        setDoc(doc(db, 'academies', academyId), academy),
    ]);
    const parentFields = {
        guardianIds: [parent.authUserId],
        contacts: [{ name: parent.name, phone: parent.phone, guardianId: parent.authUserId }],
    };

    /** Adds a class that `instructor` teaches on today's weekday. */
    const addClassSession = (fields) =>
        addDocument(
            'classSessions',
            buildClassSession({
                instructorId: instructor.authUserId,
                weekday: getWeekday(TODAY),
                ...fields,
            }),
        );
    /** Adds a child of `parent`. */
    const addStudent = (fields) =>
        addDocument('students', buildStudent({ ...parentFields, ...fields }));
    /** Adds a class, and a student of each of `names` in it. */
    const addClassWithStudents = async (names, classFields) => {
        const classSession = await addClassSession(classFields);
        const students = await Promise.all(
            names.map((name) => addStudent({ name, classIds: [classSession.id] })),
        );
        return { classSession, students, student: students[0] };
    };
    /** Adds a run that `instructor` attends, with `student` as its only rider. */
    const addRun = async (student, rideFields, runFields) => {
        const route = await addDocument('shuttleRoutes', buildShuttleRoute());
        const startedAt = toInstant(Date.now() - 10 * MINUTE_MS);
        const run = await addDocument(
            'shuttleRuns',
            buildShuttleRun({
                route,
                date: TODAY,
                startedAt,
                attendantId: instructor.authUserId,
                ...runFields,
            }),
        );
        return {
            run,
            rideEvent: await addDocument(
                'rideEvents',
                buildRideEvent({ run, student, stop: route.stops[0], ...rideFields }),
            ),
        };
    };
    /** Waits until the academy's documents in `collectionName` match the array `expected`. */
    const expectDocuments = (collectionName, expected) =>
        waitFor(async () => expect(await listDocuments(collectionName)).toMatchObject(expected));

    return {
        ...academy,
        operator,
        instructor,
        parent,
        addDocument,
        addMember,
        addClassSession,
        addStudent,
        addClassWithStudents,
        addRun,
        listDocuments,
        expectDocuments,
    };
};
