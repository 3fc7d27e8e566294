// These texts reach lock screens and mailboxes, so they hold a reference and no personal data.
import { formatDate } from '@mizalla/rules/formatting';

const TEXT_BUILDERS = {
  submitted: ({ reference }) => ({
    title: 'استلمنا طلبك',
    body: `طلب التأمين ${reference} قيد المراجعة، وسنخبرك فور صدور القرار.`,
  }),
  accepted: ({ reference }) => ({
    title: 'تم قبول طلبك',
    body: `طلب التأمين ${reference} مقبول، ووثيقتك جاهزة في التطبيق.`,
  }),
  rejected: ({ reference }) => ({
    title: 'تم رفض طلبك',
    body: `طلب التأمين ${reference} مرفوض. افتحه في التطبيق لمعرفة السبب والتقديم من جديد.`,
  }),
  renewal: ({ policyNumber, endDate }) => ({
    title: 'وثيقة تأمينك تنتهي قريبًا',
    body: `تنتهي الوثيقة رقم \u200E${policyNumber}\u200F بتاريخ ${formatDate(endDate)}. جدّدها من التطبيق لتستمر التغطية دون انقطاع.`,
  }),
};

export function buildNotificationText(kind, textValues) {
  return TEXT_BUILDERS[kind](textValues);
}
