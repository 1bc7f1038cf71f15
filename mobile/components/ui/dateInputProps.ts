/** Every date is a calendar date, `YYYY-MM-DD`. */
export interface DateInputProps {
  label: string;
  value: string | null | undefined;
  onChange: (date: string) => void;
  min?: string;
  max?: string;
  invalid?: boolean;
}
