import CoachScreen from '../screens/ai/CoachScreen';
import StudioOrderScreen from '../screens/ai/StudioOrderScreen';
import StudioScreen from '../screens/ai/StudioScreen';
import StudioSetScreen from '../screens/ai/StudioSetScreen';
import BlockedScreen from '../screens/chat/BlockedScreen';
import GroupScreen from '../screens/chat/GroupScreen';
import ThreadScreen from '../screens/chat/ThreadScreen';
import ExamScreen from '../screens/exam/ExamScreen';
import AddProfileScreen from '../screens/family/AddProfileScreen';
import FamilyScreen from '../screens/family/FamilyScreen';
import PinScreen from '../screens/family/PinScreen';
import BrowserScreen from '../screens/guidance/BrowserScreen';
import OpportunitiesScreen from '../screens/guidance/OpportunitiesScreen';
import OpportunityScreen from '../screens/guidance/OpportunityScreen';
import PathScreen from '../screens/guidance/PathScreen';
import QuestionnaireScreen from '../screens/guidance/QuestionnaireScreen';
import SavedScreen from '../screens/guidance/SavedScreen';
import SectorsScreen from '../screens/guidance/SectorsScreen';
import TrackScreen from '../screens/guidance/TrackScreen';
import TracksScreen from '../screens/guidance/TracksScreen';
import AttemptsScreen from '../screens/learning/AttemptsScreen';
import CatalogueScreen from '../screens/learning/CatalogueScreen';
import LessonScreen from '../screens/learning/LessonScreen';
import ModuleScreen from '../screens/learning/ModuleScreen';
import QuizScreen from '../screens/learning/QuizScreen';
import ResultScreen from '../screens/learning/ResultScreen';
import TutoringScreen from '../screens/learning/TutoringScreen';
import ContactScreen from '../screens/me/ContactScreen';
import DeleteAccountScreen from '../screens/me/DeleteAccountScreen';
import DevicesScreen from '../screens/me/DevicesScreen';
import DisplayScreen from '../screens/me/DisplayScreen';
import DownloadsScreen from '../screens/me/DownloadsScreen';
import EditProfileScreen from '../screens/me/EditProfileScreen';
import HelpScreen from '../screens/me/HelpScreen';
import LegalScreen from '../screens/me/LegalScreen';
import SecurityScreen from '../screens/me/SecurityScreen';
import UnsentWorkScreen from '../screens/me/UnsentWorkScreen';
import BuyCreditsScreen from '../screens/money/BuyCreditsScreen';
import CreditsScreen from '../screens/money/CreditsScreen';
import ReferralsScreen from '../screens/money/ReferralsScreen';
import WithdrawScreen from '../screens/money/WithdrawScreen';
import MistakesScreen from '../screens/revision/MistakesScreen';
import ProgressScreen from '../screens/revision/ProgressScreen';
import RevisionScreen from '../screens/revision/RevisionScreen';
import AddChildScreen from '../screens/school/AddChildScreen';
import ChildReportCardScreen from '../screens/school/ChildReportCardScreen';
import ChildScreen from '../screens/school/ChildScreen';
import FileScreen from '../screens/school/FileScreen';
import IdCardScreen from '../screens/school/IdCardScreen';
import LinkSchoolScreen from '../screens/school/LinkSchoolScreen';
import ParentsScreen from '../screens/school/ParentsScreen';
import ReportCardScreen from '../screens/school/ReportCardScreen';
import type { Screens } from './Navigator';
import Tabs from './Tabs';

export const mainScreens: Required<Omit<Screens, 'Welcome' | 'Code' | 'ProfileSetup' | 'Lock'>> = {
  Tabs,
  Catalogue: CatalogueScreen,
  Module: ModuleScreen,
  Lesson: LessonScreen,
  Quiz: QuizScreen,
  Exam: ExamScreen,
  Result: ResultScreen,
  Attempts: AttemptsScreen,
  Revision: RevisionScreen,
  Progress: ProgressScreen,
  Mistakes: MistakesScreen,
  EditProfile: EditProfileScreen,
  Downloads: DownloadsScreen,
  UnsentWork: UnsentWorkScreen,
  Display: DisplayScreen,
  Security: SecurityScreen,
  Contact: ContactScreen,
  Devices: DevicesScreen,
  DeleteAccount: DeleteAccountScreen,
  Help: HelpScreen,
  Legal: LegalScreen,
  Family: FamilyScreen,
  AddProfile: AddProfileScreen,
  Pin: PinScreen,
  Credits: CreditsScreen,
  BuyCredits: BuyCreditsScreen,
  Referrals: ReferralsScreen,
  Withdraw: WithdrawScreen,
  LinkSchool: LinkSchoolScreen,
  ReportCard: ReportCardScreen,
  IdCard: IdCardScreen,
  Parents: ParentsScreen,
  AddChild: AddChildScreen,
  Child: ChildScreen,
  ChildReportCard: ChildReportCardScreen,
  File: FileScreen,
  Thread: ThreadScreen,
  Group: GroupScreen,
  Blocked: BlockedScreen,
  Tutoring: TutoringScreen,
  Questionnaire: QuestionnaireScreen,
  Tracks: TracksScreen,
  Track: TrackScreen,
  Path: PathScreen,
  Sectors: SectorsScreen,
  Opportunities: OpportunitiesScreen,
  Opportunity: OpportunityScreen,
  Saved: SavedScreen,
  Browser: BrowserScreen,
  Coach: CoachScreen,
  Studio: StudioScreen,
  StudioOrder: StudioOrderScreen,
  StudioSet: StudioSetScreen,
};
