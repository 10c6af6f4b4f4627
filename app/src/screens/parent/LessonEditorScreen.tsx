import {
  type Lesson,
  type LessonInput,
  lessonInput,
  lessonsOn,
  memberName,
  patchBetween,
  quoted,
} from '@chores/core';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Card, Text } from '@/components/common';
import { Deleted, DeletedMeanwhile, Editor } from '@/components/editor/Editor';
import { ChildGone } from '@/components/editor/Gone';
import { useFormValues, useSchemaForm } from '@/components/form/Form';
import { useFormDirty, useLeaveGuard, useOpened } from '@/hooks/useEditing';
import { useChild, useFamily } from '@/hooks/useFamily';
import { edit } from '@/stores/family';
import { useParams } from '@/stores/navigation';
import { confirmed } from '@/stores/sheetStore';
import { WEEKDAYS } from '@/utils/dates';
import { endAfter, hoursOf, lengthOf, nextSlot } from '@/utils/lessons';

interface OtherLessonsProps {
  childId: string;
  weekday: number;
  /** The lesson being edited. */
  except?: string;
}

/** The times that are taken, so that a parent can see where a lesson fits. */
function OtherLessons({ childId, weekday, except }: OtherLessonsProps) {
  const others = useFamily(({ lessons }) =>
    lessonsOn(lessons, childId, weekday).filter(({ id }) => id !== except),
  );
  if (others.length === 0) return null;
  return (
    <Card testID="other-lessons" className="gap-2">
      <Text variant="label" tone="muted">
        Also on this day
      </Text>
      {others.map((lesson) => (
        <View key={lesson.id} className="flex-row items-center gap-3">
          <Text variant="label" className="min-w-0 flex-1">
            {lesson.subject}
          </Text>
          <Text variant="caption">{hoursOf(lesson)}</Text>
        </View>
      ))}
    </Card>
  );
}

const DAYS = WEEKDAYS.map(({ value, short }) => ({ value, label: short }));

async function save(input: LessonInput, opened?: Lesson) {
  if (!opened) return edit('createLesson', { body: { ...input, id: undefined } });
  const body = patchBetween(opened, input);
  if (body) return edit('updateLesson', { id: opened.id, body });
}

const deleteLesson = ({ id, subject }: Lesson) =>
  confirmed(
    { title: `Delete ${quoted(subject)}?`, confirmLabel: 'Delete', danger: true },
    () => edit('deleteLesson', { id }),
    `${quoted(subject)} deleted`,
  );

export function LessonEditorScreen() {
  const { childId, lessonId, weekday: day = '1' } = useParams<'LessonEditor'>();
  const weekday = Number(day);
  const lesson = useOpened(useFamily(({ lessons }) => lessons.find(({ id }) => id === lessonId)));
  const slot = useFamily(({ lessons }) => nextSlot(lessonsOn(lessons, childId, weekday)));
  if (!useChild(childId)) return <ChildGone title="Lesson" />;
  if (lessonId && !lesson) return <Deleted what="lesson" />;
  return <LessonForm opened={lesson} blank={{ childId, weekday, subject: '', ...slot }} />;
}

function LessonForm({ opened, blank }: { opened?: Lesson; blank: Omit<Lesson, 'id'> }) {
  const [defaultValues] = useState(opened ?? blank);
  const kept = useFamily(({ lessons }) => lessons.some(({ id }) => id === opened?.id))
    ? opened
    : undefined;
  const childName = useFamily((family) => memberName(family, defaultValues.childId));
  const form = useSchemaForm({
    schema: lessonInput,
    defaultValues,
    onSubmit: async (input) => {
      await save(input, kept);
      leave();
    },
  });
  const leave = useLeaveGuard(useFormDirty(form));
  const { weekday } = useFormValues(form);
  // Kept apart from the times, which a browser empties or runs through while one is typed.
  const minutes = useRef(lengthOf(defaultValues.start, defaultValues.end));
  const moveEnd = ({ value: start }: { value: string | null }) => {
    if (!start) return;
    form.setFieldValue('end', endAfter(start, minutes.current), { dontRunListeners: true });
  };
  const keepLength = ({ value: end }: { value: string | null }) => {
    minutes.current = lengthOf(form.getFieldValue('start'), end) ?? minutes.current;
  };
  const remove = kept && {
    label: 'Delete lesson',
    onPress: () => void deleteLesson(kept).then((deleted) => deleted && leave()),
  };

  return (
    <Editor
      title={opened ? 'Edit lesson' : 'New lesson'}
      subtitle={childName}
      form={form}
      remove={remove}
    >
      {opened && !kept && <DeletedMeanwhile what="lesson" />}
      <form.AppField name="subject">
        {(field) => <field.TextField label="Subject" placeholder="Maths" />}
      </form.AppField>
      <form.AppField name="weekday">
        {(field) => <field.ChoiceField label="Day" options={DAYS} />}
      </form.AppField>
      <form.AppField name="start" listeners={{ onChange: moveEnd }}>
        {(field) => <field.TimeField label="Start" />}
      </form.AppField>
      <form.AppField name="end" listeners={{ onChange: keepLength }}>
        {(field) => <field.TimeField label="End" />}
      </form.AppField>
      <OtherLessons childId={defaultValues.childId} weekday={weekday} except={opened?.id} />
    </Editor>
  );
}
