export { AllArticles as default } from '@/components/content/AllArticles';
