import type { z } from 'zod';
import { accountRoutes } from './accounts';
import { aiRoutes } from './ai';
import { chatRoutes } from './chat';
import { creditRoutes } from './credits';
import { earningRoutes } from './earnings';
import { examRoutes } from './exams';
import { familyRoutes } from './family';
import { fileRoutes } from './files';
import { guidanceRoutes } from './guidance';
import { moduleRoutes } from './modules';
import { privacyRoutes } from './privacy';
import type { Sent } from './route';
import { schoolRoutes } from './school';
import { schoolPlatformRoutes } from './schoolPlatform';
import { serviceRoutes } from './service';
import { syncRoutes } from './sync';
import { tutoringRoutes } from './tutoring';

export const routes = {
  ...serviceRoutes,
  ...accountRoutes,
  ...moduleRoutes,
  ...syncRoutes,
  ...creditRoutes,
  ...earningRoutes,
  ...fileRoutes,
  ...schoolRoutes,
  ...schoolPlatformRoutes,
  ...chatRoutes,
  ...tutoringRoutes,
  ...guidanceRoutes,
  ...aiRoutes,
  ...examRoutes,
  ...familyRoutes,
  ...privacyRoutes,
};

export type RouteName = keyof typeof routes;
export type Input<Name extends RouteName> = Sent<(typeof routes)[Name]>;
export type Reply<Name extends RouteName> = z.output<(typeof routes)[Name]['reply']>;
