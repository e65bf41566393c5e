import {
  checkRegion,
  listCities,
  listDistricts,
  listProvinces,
  type Region,
  type RegionNames,
} from '@huoyuan/address/regions';
import { REGION_LEVELS, type RegionLevel } from '@huoyuan/contract/address-draft';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { Chip, Chips } from '../../ui/chip';
import { Segmented } from '../../ui/segmented';
import { Sheet } from '../../ui/sheet';
import { space } from '../../ui/theme';
import { addressStrings } from './strings';

/** What can be chosen at each level; nothing, where the level above is still open. */
function choicesUnder(names: RegionNames): Record<RegionLevel, Region[]> {
  const codeOf = (regions: Region[], chosen: string): string =>
    regions.find(({ name }) => name === chosen)?.code ?? '';
  const province = listProvinces();
  const city = listCities(codeOf(province, names.province));
  return { province, city, district: listDistricts(codeOf(city, names.city)) };
}

const byPinyin = (a: Region, b: Region): number => (a.romanised < b.romanised ? -1 : 1);

interface RegionPickerProps {
  value: RegionNames;
  startAt: RegionLevel;
  onPick: (names: RegionNames) => void;
  onClose: () => void;
}

/** Province, city and district in three taps, or two in a municipality. */
export function RegionPicker({ value, startAt, onPick, onClose }: RegionPickerProps): ReactNode {
  const t = useStrings(addressStrings);
  const language = useLanguage();
  const [names, setNames] = useState(value);
  const [wanted, setWanted] = useState(startAt);
  const choices = choicesUnder(names);
  const reachable = REGION_LEVELS.filter((level) => choices[level].length > 0);
  const level = reachable.includes(wanted) ? wanted : (reachable.at(-1) ?? 'province');

  function labelOf(region: Region): string {
    const name = level === 'province' ? region.shortName : region.name;
    return language === 'zh' ? name : `${region.romanised} ${name}`;
  }

  function tabOf(step: RegionLevel): string {
    return choices[step].find(({ name }) => name === names[step])?.shortName ?? t.fields[step];
  }

  function finish(district: string): void {
    onPick({ province: names.province, city: names.city, district });
    onClose();
  }

  function choose({ code, name }: Region): void {
    if (level === 'district') return finish(name);
    if (level === 'city') {
      setNames({ province: names.province, city: name, district: '' });
    } else {
      const [first, second] = listCities(code);
      setNames({ province: name, city: first && !second ? first.name : '', district: '' });
    }
    setWanted('district');
  }

  return (
    <Sheet title={t.chooseRegion} onClose={onClose} scroll={false}>
      <View style={styles.levels}>
        <Segmented
          label={t.chooseRegion}
          options={reachable.map((step) => ({ value: step, label: tabOf(step) }))}
          value={level}
          onChange={setWanted}
        />
      </View>
      <ScrollView key={level} contentContainerStyle={styles.choices}>
        <Chips label={t.fields[level]}>
          {level === 'district' && checkRegion({ ...names, district: '' })?.district === '' && (
            <Chip label={t.noDistrict} selected={false} onPress={() => finish('')} />
          )}
          {choices[level].sort(byPinyin).map((region) => (
            <Chip
              key={region.code}
              label={labelOf(region)}
              selected={region.name === names[level]}
              onPress={() => choose(region)}
            />
          ))}
        </Chips>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  levels: { paddingHorizontal: space.lg },
  choices: { padding: space.lg, paddingTop: space.sm },
});
