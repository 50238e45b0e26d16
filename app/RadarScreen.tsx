import { useMemo, useState, type ReactElement } from 'react';

import { ProjectPickerSheet, type ProjectChoice } from '@/components/project/ProjectPickerSheet';
import { RadarChart } from '@/components/radar/RadarChart';
import { RadarRow } from '@/components/radar/RadarRow';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenTitle } from '@/components/ui/Headings';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { WrapRow } from '@/components/ui/Stack';
import { DeficitNotice } from '@/components/workload/DeficitNotice';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useAppState } from '@/contexts/SessionContext';
import { sumBy } from '@/domain/collections';
import { getRadarProjectId, type RadarItem } from '@/domain/radar';
import { RISK_LEVELS, type RiskLevel } from '@/domain/risk';
import { useScreenState } from '@/hooks/useScreenState';
import { selectDeficits, selectProject, selectRadar, selectTasksById } from '@/store/selectors';

function renderItem(item: RadarItem): ReactElement {
  return <RadarRow item={item} />;
}

export function RadarScreen(): ReactElement {
  const { t } = useLocale();
  const showOverlay = useOverlay();
  const radar = useScreenState(selectRadar);
  const tasksById = useScreenState(selectTasksById);
  const hasDeficit = useAppState((state) => selectDeficits(state).length > 0);
  const [level, setLevel] = useState<RiskLevel | null>(null);
  const [chosenProjectId, setChosenProjectId] = useState<ProjectChoice['projectId']>(undefined);
  const project = useAppState((state) => selectProject(state, chosenProjectId));
  // The filter lapses when its project is deleted.
  const projectId = chosenProjectId === null ? null : project?.id;

  const totalCount = sumBy(RISK_LEVELS, (riskLevel) => radar[riskLevel].length);
  const items = useMemo(
    () =>
      (level ? radar[level] : radar.critical.concat(radar.high, radar.watch)).filter(
        (item) => projectId === undefined || getRadarProjectId(item, tasksById) === projectId,
      ),
    [radar, level, projectId, tasksById],
  );

  const pickProject = async (): Promise<void> => {
    const choice = await showOverlay<ProjectChoice>((close) => (
      <ProjectPickerSheet projectId={projectId} offersAll onSelect={close} />
    ));
    if (choice) setChosenProjectId(choice.projectId);
  };

  const clearFilters = (): void => {
    setLevel(null);
    setChosenProjectId(undefined);
  };

  function renderEmptyState(): ReactElement | undefined {
    if (totalCount > 0) {
      return (
        <EmptyState
          icon="filter-list"
          title={t('radar.filteredTitle')}
          message={t('radar.filteredMessage', { count: totalCount })}
        >
          <Button variant="tinted" label={t('radar.clearFilters')} onPress={clearFilters} />
        </EmptyState>
      );
    }
    if (hasDeficit) return undefined;
    return (
      <EmptyState
        icon="verified-user"
        tone="done"
        title={t('radar.emptyTitle')}
        message={t('radar.emptyMessage')}
      />
    );
  }

  const header = (
    <>
      <RadarChart radar={radar} />
      <DeficitNotice />
      {totalCount > 0 && (
        <WrapRow gap={6}>
          {[null, ...RISK_LEVELS].map((value) => (
            <Chip
              key={value}
              label={t(value ? `risk.level.${value}` : 'radar.all')}
              isSelected={value === level}
              onPress={() => setLevel(value)}
            />
          ))}
          <Chip
            label={project?.name ?? t(projectId === null ? 'project.none' : 'project.label')}
            dotColor={project?.color}
            trailingIcon="expand-more"
            onPress={pickProject}
          />
        </WrapRow>
      )}
    </>
  );

  const subtitle =
    totalCount > 0
      ? t('radar.subtitle', { count: totalCount })
      : t(hasDeficit ? 'radar.subtitleDeficit' : 'radar.subtitleClear');
  return (
    <Screen header={<ScreenTitle title={t('tab.Radar')} subtitle={subtitle} />}>
      <List
        items={items}
        getKey={(item) => item.key}
        getType={(item) => item.type}
        renderItem={renderItem}
        header={header}
        empty={renderEmptyState()}
      />
    </Screen>
  );
}
