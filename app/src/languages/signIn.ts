import { texts } from './texts';

export const signIn = texts({
  en: {
    tagline: 'From the office to the truck',
    email: 'Work email',
    emailHint: 'We send you a 6-digit code. There is no password.',
    unknownHint: 'Check the spelling, or ask your office to add this address.',
    sendCode: 'Send code',
    sent: { email: 'We sent a code to {{email}}.', sms: 'We texted a code to your phone.' },
    code: 'Sign-in code',
    submit: 'Sign in',
    resend: 'Request a new code',
    resendIn: 'New code in {{seconds}} s',
    byEmail: 'Send it by email instead',
    otherEmail: 'Use another email',
    ended: 'You were signed out. Sign in again; anything unsent is still on this device.',
  },
  es: {
    tagline: 'De la oficina al camión',
    email: 'Correo del trabajo',
    emailHint: 'Te enviamos un código de 6 dígitos. No hay contraseña.',
    unknownHint: 'Revisa cómo está escrito o pide a tu oficina que añada este correo.',
    sendCode: 'Enviar código',
    sent: { email: 'Enviamos un código a {{email}}.', sms: 'Enviamos un código por SMS a tu teléfono.' },
    code: 'Código de acceso',
    submit: 'Iniciar sesión',
    resend: 'Pedir un código nuevo',
    resendIn: 'Código nuevo en {{seconds}} s',
    byEmail: 'Mejor enviarlo por correo',
    otherEmail: 'Usar otro correo',
    ended: 'Tu sesión se cerró. Vuelve a entrar; lo que no se envió sigue en este dispositivo.',
  },
});
