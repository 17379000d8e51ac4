import { bankAccountSchema } from '@madang/domain/tuition/schemas';
import { useRef } from 'react';

import { FormSheet, TextField } from '../../../components';
import { saveBankAccount } from '../../../src/api/academies';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';

const BankAccountSheet = ({ onClose }) => {
    const { t } = useText();
    const accountNumberRef = useRef(null);
    const { academyId, academy } = useMembership();
    const form = useSchemaForm(
        bankAccountSchema,
        academy.bankAccount ?? { bankName: '', accountNumber: '', holderName: '' },
    );
    const { control } = form;

    return (
        <FormSheet
            title={t('academy.bankAccount')}
            message={t('academy.bankAccountHint')}
            form={form}
            perform={saveBankAccount}
            buildInput={(bankAccount) => ({ academyId, bankAccount })}
            onClose={onClose}
        >
            <TextField
                control={control}
                name="bankName"
                nextInputRef={accountNumberRef}
                label={t('tuition.bank.bankName')}
            />
            <TextField
                control={control}
                name="accountNumber"
                ref={accountNumberRef}
                kind="number"
                label={t('tuition.bank.accountNumber')}
            />
            <TextField
                control={control}
                name="holderName"
                kind="name"
                label={t('tuition.bank.holderName')}
            />
        </FormSheet>
    );
};

export default BankAccountSheet;
