import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ModuleFilter } from '../../contract/api/modules';
import type { OpportunityType } from '../../contract/guidance';
import type { StudioKind } from '../../contract/studio';
import type { PlannedItem } from '../offline/revision/plan';
import type { ProfileDraft } from '../utils/schooling';

export type TabRoutes = {
  Learn: undefined;
  Guidance: undefined;
  School: undefined;
  Children: undefined;
  Chat: undefined;
  Me: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Code: { sentTo: string; membersOnly: boolean; referralCode: string };
  ProfileSetup: { step: number; draft: ProfileDraft } | undefined;
  Lock: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Catalogue: ModuleFilter | undefined;
  Module: { moduleId: string };
  Lesson: { lessonId: string };
  Quiz: { quizId: string };
  Exam: { quizId: string; attemptId?: string };
  Result: { attemptId: string };
  Attempts: { moduleId?: string };
  Revision: { items: PlannedItem[] };
  Progress: undefined;
  Mistakes: undefined;

  EditProfile: undefined;
  Downloads: undefined;
  UnsentWork: undefined;
  Display: undefined;
  Security: undefined;
  Contact: { kind: 'phone' | 'email' };
  Devices: undefined;
  DeleteAccount: undefined;
  Help: undefined;
  Legal: { page: 'privacy' | 'terms' };
  Family: undefined;
  AddProfile: undefined;
  Pin: undefined;

  Credits: undefined;
  BuyCredits: undefined;
  Referrals: undefined;
  Withdraw: undefined;

  LinkSchool: { schoolCode: string; studentNumber: string } | undefined;
  ReportCard: { linkId: string; year: string; term: string };
  IdCard: { linkId: string };
  Parents: { linkId: string };
  AddChild: undefined;
  Child: { childId: string };
  ChildReportCard: { childId: string; year: string; term: string };
  File: { fileKey: string; title: string; mime: string; keep: boolean };

  Thread: { threadId: string } | undefined;
  Group: { threadId: string };
  Blocked: undefined;
  Tutoring: { moduleId: string };

  Questionnaire: undefined;
  Tracks: undefined;
  Track: { id: string };
  Path: undefined;
  Sectors: undefined;
  Opportunities: { type: Exclude<OpportunityType, 'vae'>; sector?: string };
  Opportunity: { id: string };
  Saved: undefined;
  Browser: { url: string };

  Coach: undefined;
  Studio: undefined;
  StudioOrder: { kind: StudioKind };
  StudioSet: { id: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
