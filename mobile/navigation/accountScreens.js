import ApplicationFormScreen from '../screens/apply/ApplicationFormScreen';
import ApplicationStatusScreen from '../screens/apply/ApplicationStatusScreen';
import JoinCodeScreen from '../screens/apply/JoinCodeScreen';
import InviteCodeScreen from '../screens/auth/InviteCodeScreen';
import NoAcademyScreen from '../screens/auth/NoAcademyScreen';
import PasswordResetScreen from '../screens/auth/PasswordResetScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import SignUpScreen from '../screens/auth/SignUpScreen';
import WelcomeScreen from '../screens/auth/WelcomeScreen';
import DeletionScreen from '../screens/settings/DeletionScreen';
import PrivacyNoticeScreen from '../screens/settings/PrivacyNoticeScreen';

const PUBLIC_SCREENS = {
    JoinCode: JoinCodeScreen,
    ApplicationForm: ApplicationFormScreen,
    ApplicationStatus: ApplicationStatusScreen,
    PrivacyNotice: PrivacyNoticeScreen,
};

export const GUEST_SCREENS = {
    Welcome: WelcomeScreen,
    SignIn: SignInScreen,
    SignUp: SignUpScreen,
    PasswordReset: PasswordResetScreen,
    InviteCode: InviteCodeScreen,
    ...PUBLIC_SCREENS,
};

/** Open to every signed-in user, with or without a membership. */
export const ACCOUNT_SCREENS = { Deletion: DeletionScreen, ...PUBLIC_SCREENS };

export const NO_ACADEMY_SCREENS = { NoAcademy: NoAcademyScreen, ...ACCOUNT_SCREENS };
