import { contactConfirmationSchema, rejectionSchema } from '@madang/domain/admissions/schemas';

import { FormSheet, TextField } from '../../../components';
import { rejectApplication } from '../../../src/api/applications';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';
import ContactConfirmation from './ContactConfirmation';

const rejectionFormSchema = rejectionSchema.extend({ hasContacted: contactConfirmationSchema });

const RejectionSheet = ({ application, onClose }) => {
    const { t } = useText();
    const { academyId, id: applicationId, childName, status } = application;
    const form = useSchemaForm(rejectionFormSchema, {
        rejectReason: '',
        hasContacted: status === 'contacted',
    });

    return (
        <FormSheet
            title={t('applications.rejectTitle', { name: childName })}
            message={t('applications.rejectHint')}
            form={form}
            perform={rejectApplication}
            buildInput={(values) => ({ ...values, academyId, applicationId })}
            submitLabel={t('applications.reject')}
            submitVariant="destructive"
            successMessage={t('applications.rejected')}
            onClose={onClose}
        >
            <TextField
                control={form.control}
                name="rejectReason"
                kind="note"
                label={t('fields.reason')}
            />
            <ContactConfirmation control={form.control} application={application} />
        </FormSheet>
    );
};

export default RejectionSheet;
