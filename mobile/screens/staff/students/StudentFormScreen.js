import { formatPhone } from '@madang/domain/formatters';
import { getSeatClassIds } from '@madang/domain/students/enrollments';
import { createStudentFormSchema } from '@madang/domain/students/schemas';
import { useNavigation } from '@react-navigation/native';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';

import { FormBody, LiveContent, Screen, SelectField, TextField } from '../../../components';
import { queryStudent, saveStudent, updateStudent } from '../../../src/api/students';
import { useAction } from '../../../src/hooks/useAction';
import { useClasses } from '../../../src/hooks/useClasses';
import { useDraftId } from '../../../src/hooks/useDraft';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import { useToastMessage } from '../../../src/hooks/useToastMessage';
import ChildFields from '../../apply/ChildFields';
import { listClassOptions } from '../../options';
import ContactFields, { EMPTY_CONTACT } from './ContactFields';

const getDefaultValues = (student, today) => {
    if (!student) {
        return {
            name: '',
            birthDate: '',
            gender: 'unspecified',
            classIds: [],
            contacts: [EMPTY_CONTACT],
            careNote: '',
        };
    }
    const unlinkedContacts = student.contacts.filter(({ guardianId }) => guardianId === null);
    return {
        ...student,
        classIds: getSeatClassIds(student.enrollments, today),
        contacts: unlinkedContacts.map(({ name, phone }) => ({ name, phone: formatPhone(phone) })),
    };
};

const StudentForm = ({ student, classSessions }) => {
    const text = useText();
    const { t } = text;
    const navigation = useNavigation();
    const { academyId } = useMembership();
    const today = useToday();
    const draftId = useDraftId();
    const displayToast = useToastMessage();
    const form = useSchemaForm(createStudentFormSchema(today), getDefaultValues(student, today));
    const { control } = form;

    const storeStudent = (firebase, values) =>
        student
            ? updateStudent(firebase, { student, today, changes: omit(values, 'classIds') })
            : saveStudent(firebase, { academyId, student: { ...values, id: draftId } });
    const action = useAction(storeStudent, {
        onSuccess: () => {
            displayToast(t('common.saved'));
            navigation.goBack();
        },
    });

    return (
        <FormBody form={form} action={action} submitLabel={t('common.save')}>
            <ChildFields control={control} nameField="name" />
            {!student && (
                <SelectField
                    control={control}
                    name="classIds"
                    label={t('fields.classes')}
                    options={listClassOptions(sortBy(classSessions, 'title'), text)}
                    emptyMessage={t('schedule.noClassesYet')}
                />
            )}
            <TextField
                control={control}
                name="careNote"
                kind="note"
                label={t('fields.careNote')}
                hint={t('students.careNoteHint')}
            />
            <ContactFields control={control} hasLinkedGuardians={student?.guardianIds.length > 0} />
        </FormBody>
    );
};

const StudentFormScreen = ({ route }) => {
    const { t } = useText();
    const studentId = route.params?.studentId;
    const subscription = useClasses(studentId && { student: queryStudent(studentId) });
    return (
        <Screen title={t(studentId ? 'students.edit' : 'students.add')}>
            <LiveContent subscription={subscription} recordName="student">
                {(data) => <StudentForm {...data} />}
            </LiveContent>
        </Screen>
    );
};

export default StudentFormScreen;
