export { OutcomeLabelsForm as default } from '@/components/settings/OutcomeLabelsForm';
