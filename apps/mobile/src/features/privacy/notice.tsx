import type { ReactNode } from 'react';
import { usePorts } from '../../data/ports';
import { defineStrings, useStrings } from '../../i18n/strings';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

const strings = defineStrings({
  en: {
    operator: {
      title: 'Who answers for your data',
      text: (name: string, contact: string) =>
        `${name} runs Huoyuan. For questions and complaints: ${contact}`,
    },
    held: {
      title: 'What Huoyuan keeps',
      text: 'Your phone number or e-mail address, to sign you in. What you enter: names, recipients, orders, products, photos and chat. Your network address for about two hours, to limit sign-in attempts. Enter a customer’s address only with their agreement.',
    },
    shared: {
      title: 'Who else sees it',
      text: 'The supplier and the carrier get a parcel’s sender and recipient. Others in a live room or a group see your display name. The payment provider gets the amount, and the SMS or mail service gets the number or e-mail that your code goes to. When something fails, Sentry gets your account’s id and the place in the program, never a name or address.',
    },
    phone: {
      title: 'On your phone',
      text: 'The clipboard is read only when you tap Recognise. Only the photos and files that you pick are read. Your location and contacts are never asked for.',
    },
    rights: {
      title: 'Your choices',
      text: 'In Settings you can read this again, export your data, or withdraw your consent by deleting your account. Records of orders and payments stay for at least three years, as the law requires.',
    },
  },
  zh: {
    operator: {
      title: '谁对您的信息负责',
      text: (name: string, contact: string) => `货源由${name}运营。咨询或投诉请联系：${contact}`,
    },
    held: {
      title: '货源保存哪些信息',
      text: '用于登录的手机号或邮箱；您填写的昵称、收件人、订单、商品、图片和聊天内容；为限制登录尝试而保留约两小时的网络地址。填写顾客的地址前，请先征得对方同意。',
    },
    shared: {
      title: '还有谁会看到',
      text: '供货商和快递公司会收到包裹的寄件人和收件人信息；直播间和拼团里的其他人会看到您的昵称；支付机构会收到金额；短信或邮件服务商会收到接收验证码的号码或邮箱。出错时，Sentry 会收到您的账号编号和程序出错的位置，不含姓名和地址。',
    },
    phone: {
      title: '手机权限',
      text: '只在您点“识别”时读取剪贴板，只读取您选中的图片和文件，不会申请位置和通讯录权限。',
    },
    rights: {
      title: '您的权利',
      text: '您可以在“设置”里重新查看本说明、导出个人数据，或注销账号以撤回同意。订单和支付记录依法至少保存三年。',
    },
  },
});

export function PrivacyNotice(): ReactNode {
  const { name, contact } = usePorts().operator;
  const { operator, ...others } = useStrings(strings);
  const sections = [{ ...operator, text: operator.text(name, contact) }, ...Object.values(others)];
  return sections.map(({ title, text }) => (
    <Card key={title} title={title}>
      <Text selectable>{text}</Text>
    </Card>
  ));
}
