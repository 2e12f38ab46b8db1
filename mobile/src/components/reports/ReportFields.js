// The fields of the report form: the event, and the operational context around it.
import { Controller, useFormState } from "react-hook-form";
import { Platform } from "react-native";

import { EventTimeField } from "@/components/reports/EventTimeField";
import { CardList, Chips, Columns, Field, FormTextField, SwitchRow } from "@/components/ui";
import { useIsTablet } from "@/hooks/useIsTablet";
import { t } from "@/i18n";
import { OPTIONS_BY_FIELD, REPORT_TYPES } from "@/utils/reports/content";

// Text passes through these errors while it is being typed, so they wait for the field's blur.
const INCOMPLETE_TEXT_ERRORS = ["narrative_too_short", "duty_hours_format"];

const MIN_NARRATIVE_HEIGHTS = { phone: 128, tablet: 240 };
// Past this height the input scrolls itself, which keeps the caret above the keyboard.
const MAX_NARRATIVE_HEIGHT = 280;

// The decimal pad of iOS has no return key, and no colon for "7:30".
const DUTY_HOURS_KEYBOARD = Platform.select({ ios: "numbers-and-punctuation", default: "numeric" });

// No field has a maxLength, which would cut pasted text without saying so.
function ReportTextField({ editor: { form, errors, isSubmitting }, name, ...props }) {
  const { touchedFields } = useFormState({ control: form.control });
  const code = errors[name];
  const isErrorShown = code && (touchedFields[name] || !INCOMPLETE_TEXT_ERRORS.includes(code));
  return (
    <FormTextField
      control={form.control}
      name={name}
      label={t(`reports.fields.${name}`)}
      error={isErrorShown ? t(`reports.errors.${code}`) : undefined}
      readOnly={isSubmitting}
      autoComplete="off"
      {...props}
    />
  );
}

/** Choosing the selected option again clears it. */
function OptionField({ control, name }) {
  const label = t(`reports.fields.${name}`);
  const options = OPTIONS_BY_FIELD[name].map((value) => ({
    value,
    label: t(`reports.options.${value}`),
  }));
  const renderChips = ({ field: { value, onChange } }) => (
    <Chips
      accent="teal"
      label={label}
      options={options}
      value={value}
      onChange={(choice) => onChange(choice === value ? "" : choice)}
    />
  );
  return (
    <Field label={label}>
      <Controller control={control} name={name} render={renderChips} />
    </Field>
  );
}

function TypeField({ editor: { form, content } }) {
  const label = t("reports.fields.type");
  const options = REPORT_TYPES.map((value) => ({ value, label: t(`reports.shortTypes.${value}`) }));
  const renderChips = ({ field: { value, onChange } }) => (
    <Chips accent="teal" label={label} options={options} value={value} onChange={onChange} />
  );
  return (
    <Field label={label} hint={t(`reports.typeHints.${content.type}`)}>
      <Controller control={form.control} name="type" render={renderChips} />
    </Field>
  );
}

export function EventFields({ editor }) {
  const isTablet = useIsTablet();
  const { control, setFocus } = editor.form;
  const timeError = editor.errors.eventAt && t(`reports.errors.${editor.errors.eventAt}`);
  return (
    <>
      <Controller
        control={control}
        name="eventAt"
        render={({ field }) => (
          <EventTimeField value={field.value} onChange={field.onChange} error={timeError} />
        )}
      />
      <ReportTextField
        editor={editor}
        name="location"
        placeholder={t("reports.form.locationPlaceholder")}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("narrative")}
      />
      <ReportTextField
        editor={editor}
        name="narrative"
        placeholder={t("reports.form.narrativePlaceholder")}
        multiline
        inputStyle={{
          minHeight: MIN_NARRATIVE_HEIGHTS[isTablet ? "tablet" : "phone"],
          maxHeight: MAX_NARRATIVE_HEIGHT,
        }}
      />
      <Controller
        control={control}
        name="emergency"
        render={({ field }) => (
          <CardList>
            <SwitchRow
              title={t("reports.fields.emergency")}
              subtitle={t("reports.form.emergencyHint")}
              icon="alert-circle"
              accent={field.value ? "red" : "slate"}
              value={field.value}
              onChange={field.onChange}
            />
          </CardList>
        )}
      />
    </>
  );
}

export function ContextFields({ editor }) {
  return (
    <>
      <Columns>
        <ReportTextField
          editor={editor}
          name="dutyHoursText"
          keyboardType={DUTY_HOURS_KEYBOARD}
          autoCorrect={false}
          returnKeyType="done"
        />
        <ReportTextField
          editor={editor}
          name="tripNumber"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Columns>
      {Object.keys(OPTIONS_BY_FIELD).map((name) => (
        <OptionField key={name} control={editor.form.control} name={name} />
      ))}
      <TypeField editor={editor} />
    </>
  );
}
