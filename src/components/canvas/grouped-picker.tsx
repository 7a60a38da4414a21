import { type ReactElement, useState } from "react";
import { FlatList } from "react-native";

import { ChipGroup } from "@/components/ui/chip-group";
import { PressableScale } from "@/components/ui/pressable-scale";
import { useBottomPadding } from "@/components/ui/screen";

import { PickerPanel } from "./picker-panel";

interface GroupedPickerProps<Option> {
  title: string;
  groups: readonly { name: string; options: readonly Option[] }[];
  columnCount: number;
  rowHeight: number;
  renderOption: (option: Option) => ReactElement;
  onPick: (option: Option) => void;
  onClose: () => void;
}

export function GroupedPicker<Option extends { name: string }>(props: GroupedPickerProps<Option>) {
  const { title, groups, columnCount, rowHeight, renderOption, onPick, onClose } = props;
  const [groupName, setGroupName] = useState(groups[0]?.name ?? "");
  const paddingBottom = useBottomPadding();
  return (
    <PickerPanel title={title} onClose={onClose}>
      <ChipGroup
        label="Theme"
        options={groups.map(({ name }) => ({ value: name, label: name }))}
        value={groupName}
        onChange={setGroupName}
      />
      <FlatList
        key={groupName}
        data={groups.find(({ name }) => name === groupName)?.options}
        keyExtractor={({ name }) => name}
        numColumns={columnCount}
        initialNumToRender={6}
        windowSize={5}
        className="h-76 shrink grow-0"
        contentContainerClassName="px-3"
        contentContainerStyle={{ paddingBottom }}
        renderItem={({ item: option }) => (
          <PressableScale
            aria-label={option.name}
            onPress={() => onPick(option)}
            className="items-center justify-center"
            style={{ width: `${100 / columnCount}%`, height: rowHeight }}
          >
            {renderOption(option)}
          </PressableScale>
        )}
      />
    </PickerPanel>
  );
}
