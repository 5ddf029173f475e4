export { DisplayNameForm as default } from '@/components/settings/DisplayNameForm';
