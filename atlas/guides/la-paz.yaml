name: La Paz
aka: [Nuestra Señora de La Paz, Chuquiago Marka]
depth: short
country: BO
region: latin-america
timeZone: America/La_Paz
at: [-16.4975, -68.1370]
categories: [city, adventure]
tagline: A canyon city crossed by cable car
expect: >-
  La Paz pours down a gorge at 3,600 metres, with snowy Illimani at one end and the Aymara city of El Alto on the rim.
  Altitude sickness is common, so do little for two days. Road blockades and fuel shortages come at short notice and can prompt travel warnings; check before you go.
highlights: [Commuting by cable car, Offerings in the Witches' Market, A mid-morning salteña]
bestMonths: [4, 5, 6, 7, 8, 9, 10]
nights: [3, 4]
climate:
  highC: [19, 19, 19, 19, 19, 18, 17, 18, 19, 20, 21, 20]
  lowC: [7, 7, 7, 6, 3, 2, 1, 2, 4, 6, 7, 7]
  rainDays: [18, 14, 12, 6, 2, 1, 2, 3, 6, 8, 9, 14]
closingDays: Jan 1,Dec 25 off
transport:
  mode: taxi
  kmh: 16
  accessMinutes: 8
  advice: "Mi Teleférico's colour-coded lines are the quickest way across town. Otherwise phone a radio taxi, and never share one with strangers."
  links: [[Centro, El Alto, cable-car, 35], [Sopocachi, El Alto, cable-car, 45], [Zona Sur, El Alto, cable-car, 70]]
areas:
  - { name: Centro, at: [-16.4960, -68.1365], stay: true, about: "Government on one slope and markets on the other." }
  - { name: Sopocachi, at: [-16.5110, -68.1270], stay: true, about: "Cafés and embassies a little lower down." }
  - { name: El Alto, at: [-16.4980, -68.1660], about: "The plateau city at over 4,000 metres." }
  - { name: Zona Sur, at: [-16.5520, -68.0880], about: "Warmer, richer suburbs among eroded cliffs." }
hubs:
  - { name: El Alto Airport, is: airport, code: LPB, at: [-16.5100, -68.1810], by: taxi, minutes: 35, how: "Marked airport taxis take the toll road down." }
  - { name: La Paz bus terminal, is: coach, at: [-16.4885, -68.1420], by: taxi, minutes: 10, how: "If you arrive before dawn, wait inside and call a cab." }
dishes:
  - { name: a salteña, for: snack, about: "A sweetish pastry full of hot stew, sold until noon." }
  - { name: sopa de maní, for: meal, about: "Peanut and beef soup topped with thin chips." }
  - { name: api, for: drink, diets: [vegetarian, vegan], about: "Hot purple maize with cinnamon and cloves." }
sights:
  - { name: Mi Teleférico red line, is: ride, area: Centro, at: [-16.4915, -68.1445], fame: 5, minutes: 75, tags: [views, local-life], setting: mixed, price: 1, hours: "07:00-21:00", kids: great, daylight: true, everyDay: true,
      why: "Float up the canyon wall for pennies", about: "From the old railway station it climbs to El Alto, where the silver line follows the brink." }
  - { name: Witches' Market, aka: [Mercado de las Brujas], is: market, area: Centro, at: [-16.4962, -68.1392], fame: 5, minutes: 50, tags: [shopping, religion], setting: outdoor, price: 0, hours: "09:30-18:30", effort: moderate,
      why: "Dried llamas for the earth goddess", about: "Ritual stalls sit among the knitwear shops of Calle Linares; ask before taking pictures." }
  - { name: Valle de la Luna, aka: [Moon Valley], is: nature, area: Zona Sur, at: [-16.5675, -68.0937], fame: 4, minutes: 65, tags: [nature, views], setting: outdoor, price: 1, hours: "09:00-16:30", effort: moderate, kids: great,
      why: "A maze of clay pinnacles", about: "Two marked loops thread the gullies, with some unfenced drops." }
  - { name: Basilica of San Francisco, is: church, area: Centro, at: [-16.4962, -68.1372], fame: 4, minutes: 55, tags: [religion, architecture], setting: indoor, price: 1, hours: "Mo-Sa 09:00-17:00",
      why: "Baroque with coca-chewing faces", about: "The cloister museum's guides take you onto the tiled roof." }
  - { name: Plaza Murillo, is: square, area: Centro, at: [-16.4957, -68.1335], fame: 4, minutes: 30, tags: [history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "The stage for many a coup", about: "Red-coated guards stand at the old palace, dwarfed by the new one behind." }
  - { name: Calle Jaén, is: quarter, area: Centro, at: [-16.4920, -68.1360], fame: 4, minutes: 45, tags: [history, art], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "One intact colonial lane", about: "Small museums and Mamani Mamani's gallery line the pebbled slope." }
  - { name: Museum of Ethnography and Folklore, aka: [MUSEF], is: museum, area: Centro, at: [-16.4945, -68.1350], fame: 4, minutes: 80, tags: [art, history], setting: indoor, price: 1, hours: "Mo-Fr 09:00-16:00; Sa 09:00-12:30",
      why: "Devil masks glowing in the dark", about: "Featherwork, caps and drawers of weaving fill a marquis's palace." }
  - { name: Killi Killi viewpoint, aka: [Mirador Killi Killi], is: viewpoint, area: Centro, at: [-16.4953, -68.1273], fame: 3, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "08:00-18:30", best: sunset, effort: moderate, everyDay: true,
      why: "Brick slopes on every side", about: "Túpac Katari watched his siege of 1781 from this spur; ride up and back." }
  - { name: Cholitas wrestling, is: show, area: El Alto, at: [-16.5020, -68.1630], fame: 3, minutes: 120, tags: [sport, local-life], setting: indoor, price: 2, hours: "Su 16:30-18:45", book: advised,
      why: "Body slams in layered skirts", about: "Venues vary, so buy a ticket that includes the bus." }
  - { name: 16 de Julio Market, is: market, area: El Alto, at: [-16.4965, -68.1690], fame: 3, minutes: 100, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "Th,Su 07:00-16:00", best: morning, effort: moderate,
      why: "Kilometres of absolutely everything", about: "It starts at the top of the red line; carry nothing you would miss." }
  - { name: National Museum of Art, is: gallery, area: Centro, at: [-16.4958, -68.1345], fame: 3, minutes: 55, tags: [art], setting: indoor, price: 1, hours: "Tu-Sa 09:30-16:00",
      why: "Holguín's gaunt saints", about: "Three tiers of arches surround an alabaster fountain." }
  - { name: Plaza Abaroa bars, is: nightlife, area: Sopocachi, at: [-16.5103, -68.1265], fame: 2, minutes: 75, tags: [nightlife, music], setting: indoor, price: 0, hours: "Tu-Sa 19:00-24:00", best: evening, kids: no,
      why: "Singani and ginger ale", about: "Drink slowly around Avenida 20 de Octubre, since the height makes hangovers worse." }
eateries:
  - { name: Popular Cocina Boliviana, area: Centro, at: [-16.4965, -68.1382], cuisine: [bolivian], price: 2, serves: [lunch], hours: "Mo-Sa 12:30-14:30", book: advised, why: "A weekly set lunch worth the queue" }
  - { name: Gustu, area: Zona Sur, at: [-16.5440, -68.0870], cuisine: [bolivian], price: 4, serves: [lunch, dinner], hours: "Tu-Sa 12:00-15:00,18:30-22:00", book: advised, why: "Only what grows in Bolivia" }
  - { name: Café del Mundo, area: Centro, at: [-16.4978, -68.1390], cuisine: [cafe], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "07:30-21:00", why: "Soup and sofas on Sagárnaga" }
