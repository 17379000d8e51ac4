import { joinDetails } from '@madang/domain/formatters';
import { getErasureDate } from '@madang/domain/privacy/retention';
import { bankAccountSchema } from '@madang/domain/tuition/schemas';
import { useState } from 'react';

import {
    Button,
    CallButton,
    FormSheet,
    Icon,
    Intro,
    ListRow,
    LiveContent,
    MenuRow,
    NameBadge,
    RowGroup,
    Screen,
    ScrollBody,
    Section,
    TextField,
} from '../../../components';
import { saveBankAccount } from '../../../src/api/academies';
import { queryMembersAwaitingDeletion } from '../../../src/api/members';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useOpenWebPage } from '../../../src/hooks/useShare';
import { useSubscription } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import BankAccountCard from '../../tuition/BankAccountCard';

const BankAccountSheet = ({ onClose }) => {
    const { t } = useText();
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
            <TextField control={control} name="bankName" label={t('tuition.bank.bankName')} />
            <TextField
                control={control}
                name="accountNumber"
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

const DeletionRequests = () => {
    const { t } = useText();
    const subscription = useSubscription({
        members: queryMembersAwaitingDeletion(useMembership().academyId),
    });
    const renderMember = ({ id, name, role, phone, deletionRequestedAt }) => (
        <ListRow
            key={id}
            leading={<NameBadge name={name} />}
            title={name}
            subtitle={joinDetails(
                t(`settings.roles.${role}`),
                t('academy.erasedAfter', { date: getErasureDate(deletionRequestedAt) }),
            )}
            controls={<CallButton name={name} phone={phone} />}
        />
    );
    return (
        <Section title={t('academy.deletionRequests')}>
            <LiveContent subscription={subscription} isInline>
                {({ members }) => (
                    <RowGroup emptyMessage={t('academy.noDeletionRequests')}>
                        {members.map(renderMember)}
                    </RowGroup>
                )}
            </LiveContent>
        </Section>
    );
};

const AcademyScreen = () => {
    const { t } = useText();
    const { academy } = useMembership();
    const openWebPage = useOpenWebPage();
    const [isEditingAccount, setIsEditingAccount] = useState(false);
    const renderWebLink = (page, icon, title) => (
        <MenuRow
            icon={icon}
            title={title}
            trailing={<Icon name="open-in-new" size={18} color="onSurfaceVariant" />}
            onPress={() => openWebPage(page)}
        />
    );

    return (
        <Screen title={t('academy.title')}>
            <ScrollBody>
                <Intro title={academy.name} message={joinDetails(...academy.programs)} />
                <Section title={t('academy.bankAccount')}>
                    {academy.bankAccount ? (
                        <BankAccountCard bankAccount={academy.bankAccount} />
                    ) : (
                        <RowGroup emptyMessage={t('academy.bankAccountHint')} />
                    )}
                    <Button
                        isSmall
                        variant="accent"
                        label={t(
                            academy.bankAccount
                                ? 'academy.editBankAccount'
                                : 'academy.addBankAccount',
                        )}
                        onPress={() => setIsEditingAccount(true)}
                    />
                </Section>
                <DeletionRequests />
                <Section title={t('academy.onTheWeb')}>
                    <RowGroup>
                        {renderWebLink('staff', 'account-tie-outline', t('academy.staff'))}
                        {renderWebLink('import', 'file-excel-outline', t('manage.import'))}
                        {renderWebLink('dashboard', 'web', t('academy.dashboard'))}
                    </RowGroup>
                </Section>
            </ScrollBody>
            {isEditingAccount && <BankAccountSheet onClose={() => setIsEditingAccount(false)} />}
        </Screen>
    );
};

export default AcademyScreen;
