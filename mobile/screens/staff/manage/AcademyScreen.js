import { joinDetails } from '@madang/domain/formatters';
import { useState } from 'react';

import {
    Button,
    Icon,
    Intro,
    MenuRow,
    RowGroup,
    Screen,
    ScrollBody,
    Section,
} from '../../../components';
import { useMembership } from '../../../src/hooks/useMembership';
import { useOpenWebPage } from '../../../src/hooks/useOpenWebPage';
import { useText } from '../../../src/hooks/useText';
import BankAccountCard from '../../tuition/BankAccountCard';
import BankAccountSheet from './BankAccountSheet';
import DeletionRequests from './DeletionRequests';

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
