import { formatPhone } from '@madang/domain/formatters';
import { getSeatClassIds } from '@madang/domain/students/enrollments';
import { createStudentFormSchema, MAX_CONTACT_COUNT } from '@madang/domain/students/schemas';
import { useNavigation } from '@react-navigation/native';
import omit from 'lodash/omit';
import { useFieldArray } from 'react-hook-form';

import {
    Button,
    Card,
    FormBody,
    HintText,
    LiveContent,
    Screen,
    Section,
    SelectField,
    TextField,
} from '../../../components';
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

const EMPTY_CONTACT = { name: '', phone: '' };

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

const ContactFields = ({ control, hasLinkedGuardians }) => {
    const { t } = useText();
    const { fields, append, remove } = useFieldArray({ control, name: 'contacts' });
    return (
        <Section title={t('students.guardians')}>
            {hasLinkedGuardians && <HintText>{t('students.linkedGuardiansHint')}</HintText>}
            {fields.map(({ id }, index) => (
                <Card key={id}>
                    <TextField
                        control={control}
                        name={`contacts.${index}.name`}
                        kind="name"
                        label={t('fields.parentName')}
                    />
                    <TextField
                        control={control}
                        name={`contacts.${index}.phone`}
                        kind="phone"
                        label={t('fields.phone')}
                    />
                    <Button
                        isSmall
                        variant="destructiveText"
                        label={t('students.removeGuardian')}
                        onPress={() => remove(index)}
                    />
                </Card>
            ))}
            {fields.length < MAX_CONTACT_COUNT && (
                <Button
                    isSmall
                    variant="accent"
                    icon="plus"
                    label={t('students.addGuardian')}
                    onPress={() => append(EMPTY_CONTACT)}
                />
            )}
        </Section>
    );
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
                    options={listClassOptions(classSessions, text)}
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
