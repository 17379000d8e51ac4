import { JOIN_CODE_LENGTH } from '@madang/domain/fields';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import {
    AppText,
    Button,
    Card,
    Footer,
    Intro,
    Notice,
    Row,
    Screen,
    ScrollBody,
    StatusPill,
} from '../../components';
import { queryAcademyByJoinCode } from '../../src/api/academies';
import { useSubscription } from '../../src/hooks/useSubscription';
import { useText } from '../../src/hooks/useText';
import { getProgramAppearance } from '../../src/theme/programs';
import CodeInput from './CodeInput';

const toTypedCode = (text) =>
    text
        .replace(/[^a-z0-9]/gi, '')
        .toUpperCase()
        .slice(0, JOIN_CODE_LENGTH);

const JoinCodeScreen = ({ navigation, route }) => {
    const { t, describeFailure } = useText();
    const [joinCode, setJoinCode] = useState(toTypedCode(route.params?.joinCode ?? ''));
    const isComplete = joinCode.length === JOIN_CODE_LENGTH;
    const { data, failure, retry } = useSubscription({
        academy: isComplete && queryAcademyByJoinCode(joinCode),
    });
    const academy = data?.academy;
    const isUnknownCode = failure?.errorCode === 'unknownJoinCode';

    const changeJoinCode = (text) => {
        const typedCode = toTypedCode(text);
        setJoinCode(typedCode);
        // On a small screen, the keyboard covers the result of the lookup.
        if (typedCode.length === JOIN_CODE_LENGTH) {
            Keyboard.dismiss();
        }
    };

    return (
        <Screen title={t('apply.title')}>
            <ScrollBody gap="lg">
                <Intro title={t('apply.enterCode')} message={t('apply.enterCodeHint')} />
                <CodeInput
                    label={t('manage.joinCode')}
                    value={joinCode}
                    hasError={isUnknownCode}
                    onChange={changeJoinCode}
                />
                {failure && <Notice tone="error" message={describeFailure(failure)} />}
                {failure && !isUnknownCode && (
                    <Button variant="secondary" label={t('common.tryAgain')} onPress={retry} />
                )}
                {academy && (
                    <Card>
                        <AppText variant="heading">{academy.name}</AppText>
                        <Row isWrapping>
                            {academy.programs.map((program) => (
                                <StatusPill
                                    key={program}
                                    label={program}
                                    {...getProgramAppearance(program, academy.programs)}
                                />
                            ))}
                        </Row>
                    </Card>
                )}
            </ScrollBody>
            <Footer>
                <Button
                    label={t('apply.start')}
                    isBusy={!data && !failure}
                    isDisabled={!academy}
                    onPress={() =>
                        navigation.replace('ApplicationForm', { academy: { ...academy, joinCode } })
                    }
                />
            </Footer>
        </Screen>
    );
};

export default JoinCodeScreen;
