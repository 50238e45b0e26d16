import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Home: undefined;
  Radar: undefined;
  Tasks: undefined;
  Waiting: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TaskDetail: { taskId: string };
  Workload: undefined;
  Deficit: undefined;
  Settings: undefined;
  Projects: undefined;
  NonWorkingDays: undefined;
  Snapshots: undefined;
  About: undefined;
  /** taskId edits that task; sourceTaskId fills in a new task from another one. */
  TaskEditor: { taskId?: string; sourceTaskId?: string };
  WaitingEditor: { itemId?: string; linkedTaskId?: string };
};
