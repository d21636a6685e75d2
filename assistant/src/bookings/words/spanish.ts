import type { Language } from './language';

export const SPANISH: Language = {
  months: `enero ene, febrero feb, marzo mar, abril abr, mayo may, junio jun, julio jul, agosto ago,
    septiembre setiembre sept sep, octubre oct, noviembre nov, diciembre dic`,
  weekdays:
    'lunes lun, martes mar, miercoles mie, jueves jue, viernes vie, sabado sab, domingo dom',
  nextDay: 'dia siguiente, del dia siguiente, al dia siguiente',
  cues: {
    flight: 'vuelo, vuelos, avion, aerolinea',
    train: 'tren, trenes',
    bus: 'autobus, autocar, omnibus',
    ferry: 'ferri, barco, buque, travesia',
    cruise: 'crucero, cruceros, navegacion',
    depart: 'salida, sale, saldra, despegue, zarpa',
    arrive: 'llegada, llega, llegara, aterriza, desembarque',
    from: 'de, desde, origen, embarque, puerto de embarque',
    to: 'a, hacia, destino',
    aside: `embarque, facturacion, cierre, cierra, abre, duracion, emitido, emision, compra, comprado, pago,
      pagaste, pagado, enviado, escala, cancelacion, fecha de reserva, presentarse, presentate, presentacion,
      atencion, escribio, realizada el, validez`,
    limit:
      'antes de, antes de las, antes del, hasta, hasta las, hasta el, entre, entre las, en lugar de las',
    outward: 'ida',
    return: 'vuelta, regreso',
    former: 'anterior, antiguo',
    revised: 'nuevo horario, nuevo vuelo, nuevo itinerario, ahora',
    locator:
      'localizador, codigo de reserva, codigo de reservacion, codigo de confirmacion, referencia, localizador de reserva',
    order: 'reserva, reservacion, pedido',
    ticket: 'billete, boleto',
    number: 'numero, num, no, n, es, codigo',
    service: 'linea, servicio',
    operator: 'operado por, compania, naviera, empresa',
    detail: 'coche, plaza, asiento, puerta, anden, darsena, clase, camarote, butaca',
    name: 'hola, sr, sra, estimado, estimada, pasajero, viajero, nombre, buque, barco',
    stop: 'estacion, estacion de autobuses, aeropuerto, puerto',
    joiner: 'de, del, la, las, los, el',
    plain: `adulto, adultos, al, billetes, con, confirmada, confirmado, datos, detalles, directo, en, equipaje,
      escalas, esta, estandar, fecha, gracias, hora, horario, importe, para, pasajeros, por, precio, que, se,
      sin, su, sus, tarifa, tienes, trayecto, tu, turista, tus, un, una, viaje, y, ya, basico, iva`,
  },
};
