import { texts } from './texts';

/** Roles and permissions in plain words. */
export const companyRights = texts({
  en: {
    roleHint: {
      owner: 'Everything, and decides who else may',
      manager: 'Runs the office, money included',
      dispatcher: 'Plans jobs and crews, without the money',
      foreman: 'Runs own jobs: contract, extras, close-out',
      driver: 'Own jobs and own clock; drives the truck',
      helper: 'Own jobs and own clock',
    },
    permission: {
      jobs: {
        viewAll: 'See every job and customer',
        edit: 'Edit jobs and customers',
        run: 'Run jobs on site',
      },
      dispatch: 'Dispatch trucks and crews',
      notes: { office: 'Read and write office notes' },
      finance: 'See and record money',
      messages: 'Message customers',
      company: { manage: 'Manage the company' },
    },
    permissionHint: {
      jobs: {
        viewAll: 'Today, the calendar and the map',
        edit: 'Also addresses, inventory and days',
        run: "The contract, extras and close-out with their prices, and the customer's phone",
      },
      dispatch: 'Also absences and rescheduling',
      notes: { office: 'Notes and photos that crews never see' },
      finance: 'Estimates, day prices, payments and what is owed',
      messages: 'Read and answer every conversation',
      company: { manage: 'Crew, trucks, catalog, templates, contract text and the activity log' },
    },
    rights: {
      title: 'Permissions',
      always: 'Always part of this role',
      atOnce: 'A switch takes effect at once, on all their devices.',
      ownerOnly: 'Only an owner can change these.',
      needsFinance: 'This shows totals, so turn on “See and record money” first',
    },
    sight: {
      everything: 'Sees everything: every job and customer, office notes, money and customer messages.',
      office: 'Sees {{seen}}. Does not see {{hidden}}.',
      jobs: 'every job',
      customers: 'every customer',
      of: {
        notes: { office: 'office notes' },
        finance: 'money',
        messages: 'customer messages',
        company: { manage: 'the Company area' },
      },
      runsJobs:
        "Sees only their own jobs, with the prices and the customer's phone. Does not see payments or office notes.",
      crew: "Sees only their own jobs. Does not see money, office notes or the customer's phone.",
    },
  },
  es: {
    roleHint: {
      owner: 'Puede hacerlo todo y decide los permisos',
      manager: 'Lleva la oficina, incluido el dinero',
      dispatcher: 'Planifica trabajos y equipos, sin ver el dinero',
      foreman: 'Dirige sus trabajos: contrato, extras y cierre',
      driver: 'Sus trabajos y su reloj; conduce el camión',
      helper: 'Sus trabajos y su reloj',
    },
    permission: {
      jobs: {
        viewAll: 'Ver todos los trabajos y clientes',
        edit: 'Editar trabajos y clientes',
        run: 'Dirigir trabajos en el sitio',
      },
      dispatch: 'Asignar camiones y equipos',
      notes: { office: 'Leer y escribir notas de oficina' },
      finance: 'Ver y registrar dinero',
      messages: 'Escribir a los clientes',
      company: { manage: 'Administrar la empresa' },
    },
    permissionHint: {
      jobs: {
        viewAll: 'Hoy, el calendario y el mapa',
        edit: 'También direcciones, inventario y días',
        run: 'El contrato, los extras y el cierre con sus precios, y el teléfono del cliente',
      },
      dispatch: 'También ausencias y cambios de fecha',
      notes: { office: 'Notas y fotos que el equipo nunca ve' },
      finance: 'Presupuestos, precios por día, pagos y saldos',
      messages: 'Leer y responder todas las conversaciones',
      company: { manage: 'Equipos, camiones, catálogo, plantillas, contrato y registro de actividad' },
    },
    rights: {
      title: 'Permisos',
      always: 'Este rol siempre puede',
      atOnce: 'Cada cambio se aplica al instante en todos sus dispositivos.',
      ownerOnly: 'Solo un propietario puede cambiarlos.',
      needsFinance: 'Muestra totales, así que activa primero «Ver y registrar dinero»',
    },
    sight: {
      everything: 'Lo ve todo: trabajos, clientes, notas de oficina, dinero y mensajes de clientes.',
      office: 'Ve {{seen}}. No ve {{hidden}}.',
      jobs: 'todos los trabajos',
      customers: 'todos los clientes',
      of: {
        notes: { office: 'las notas de oficina' },
        finance: 'el dinero',
        messages: 'los mensajes de clientes',
        company: { manage: 'la sección Empresa' },
      },
      runsJobs:
        'Solo ve sus trabajos, con los precios y el teléfono del cliente. No ve los pagos ni las notas de oficina.',
      crew: 'Solo ve sus trabajos. No ve el dinero, las notas de oficina ni el teléfono del cliente.',
    },
  },
});
