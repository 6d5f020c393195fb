export interface DateTimeProps {
  label: string;
  mode: "date" | "time" | "datetime";
  value: Date;
  onChange: (value: Date) => void;
  min?: Date;
  max?: Date;
}
