import { progressNoteFormSchema } from '@madang/domain/messages/schemas';

import { FormSheet, TextField } from '../../../components';
import { createProgressNote } from '../../../src/api/progressNotes';
import { useAuthoredDraft } from '../../../src/hooks/useDraft';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';

const ProgressNoteSheet = ({ student, onClose }) => {
    const { t } = useText();
    const { member } = useMembership();
    const draft = useAuthoredDraft();
    const form = useSchemaForm(progressNoteFormSchema, { body: '', milestone: '' });

    return (
        <FormSheet
            title={t('progress.write')}
            message={t('progress.writeHint', { name: student.name })}
            form={form}
            perform={createProgressNote}
            buildInput={(values) => ({
                ...draft,
                ...values,
                studentId: student.id,
                authorName: member.name,
            })}
            submitLabel={t('common.send')}
            successMessage={t('common.sent')}
            onClose={onClose}
        >
            <TextField control={form.control} name="body" kind="note" label={t('fields.note')} />
            <TextField
                control={form.control}
                name="milestone"
                label={t('progress.milestone')}
                placeholder={t('progress.milestonePlaceholder')}
            />
        </FormSheet>
    );
};

export default ProgressNoteSheet;
