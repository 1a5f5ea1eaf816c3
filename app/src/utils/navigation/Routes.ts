import type { StackScreenProps } from '@react-navigation/stack';
import type { Day } from '@shiftreel/core';

export type Routes = {
  SignIn: undefined;
  Home: undefined;
  Day: { date: Day };
  Compression: { date: Day };
  Report: { date: Day };
  Share: undefined;
};

export type PageProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;
export type Navigator = PageProps<keyof Routes>['navigation'];
