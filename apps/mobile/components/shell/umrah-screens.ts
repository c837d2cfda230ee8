import { createElement, type ReactElement } from 'react';
import { DuasScreen } from '@/components/umrah/duas/DuasScreen';
import { DuaTopicScreen } from '@/components/umrah/duas/DuaTopicScreen';
import { ExploreScreen } from '@/components/umrah/explore/ExploreScreen';
import { GroupScreen } from '@/components/umrah/groups/GroupScreen';
import { GroupsScreen } from '@/components/umrah/groups/GroupsScreen';
import { HealthTab } from '@/components/umrah/health/HealthTab';
import { IqraTab } from '@/components/umrah/iqra/IqraTab';
import { LessonScreen } from '@/components/umrah/iqra/LessonScreen';
import { ManasikStepScreen } from '@/components/umrah/manasik/ManasikStepScreen';
import { ManasikTab } from '@/components/umrah/manasik/ManasikTab';
import { MonthTimetableScreen } from '@/components/umrah/prayer/MonthTimetableScreen';
import { PrayerSettingsScreen } from '@/components/umrah/prayer/PrayerSettingsScreen';
import { PrayerTimesTab } from '@/components/umrah/prayer/PrayerTimesTab';
import { QiblaTab } from '@/components/umrah/qibla/QiblaTab';
import { MushafScreen } from '@/components/umrah/quran/MushafScreen';
import { QuranTab } from '@/components/umrah/quran/QuranTab';
import { SurahScreen } from '@/components/umrah/quran/SurahScreen';
import { CounterScreen } from '@/components/umrah/tools/CounterScreen';
import { CurrencyScreen } from '@/components/umrah/tools/CurrencyScreen';
import { EmergencyScreen } from '@/components/umrah/tools/EmergencyScreen';
import { ToolsTab } from '@/components/umrah/tools/ToolsTab';
import { VideoScreen } from '@/components/umrah/videos/VideoScreen';
import { VideosTab } from '@/components/umrah/videos/VideosTab';
import { useKeepRecitation } from '@/hooks/umrah/use-recitation';
import { addWords } from '@/lib/i18n';
import * as en from '@/locales/en/umrah';
import * as id from '@/locales/id/umrah';

addWords({ en, id });

const screens = {
  CounterScreen,
  CurrencyScreen,
  DuasScreen,
  DuaTopicScreen,
  EmergencyScreen,
  ExploreScreen,
  GroupScreen,
  GroupsScreen,
  HealthTab,
  IqraTab,
  LessonScreen,
  ManasikStepScreen,
  ManasikTab,
  MonthTimetableScreen,
  MushafScreen,
  PrayerSettingsScreen,
  PrayerTimesTab,
  QiblaTab,
  QuranTab,
  SurahScreen,
  ToolsTab,
  VideoScreen,
  VideosTab,
};

export type ScreenName = keyof typeof screens;

export function Screen({ name }: { name: ScreenName }): ReactElement {
  useKeepRecitation();
  return createElement(screens[name]);
}
