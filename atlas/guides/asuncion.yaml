name: Asunción
aka: [Asuncion]
depth: short
country: PY
region: latin-america
timeZone: America/Asuncion
at: [-25.2822, -57.6350]
categories: [city, hidden-gems]
tagline: Iced mate in a slow river capital
expect: >-
  One of South America's oldest cities sees few tourists, and has a worn, friendly centre where Guaraní is heard as much as Spanish.
  Money and nightlife have moved east to Villa Morra. Summer is ferociously hot, downtown is dead on Sundays, and the riverside Chacarita is unsafe without a guide.
highlights: [The presidential palace lit at dusk, The alleys of Mercado 4, Tereré with pounded herbs]
bestMonths: [4, 5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [34, 33, 32, 29, 25, 23, 23, 26, 28, 30, 31, 33]
  lowC: [23, 23, 22, 19, 16, 14, 13, 14, 16, 19, 20, 22]
  rainDays: [8, 7, 7, 8, 7, 6, 4, 4, 6, 9, 8, 8]
closingDays: Jan 1,May 1,Dec 25 off
transport: { mode: taxi, kmh: 21, accessMinutes: 7, advice: "Bolt and Uber are very cheap. City buses need a prepaid card and have no clear route map." }
areas:
  - { name: Centro, at: [-25.2830, -57.6340], stay: true, about: "Squares and ministries above the bay." }
  - { name: Villa Morra, at: [-25.2880, -57.5720], stay: true, about: "Malls, hotels and garden suburbs." }
  - { name: Trinidad, at: [-25.2510, -57.5750], about: "The old country estate of the López family." }
hubs:
  - { name: Silvio Pettirossi Airport, is: airport, code: ASU, at: [-25.2415, -57.5140], by: taxi, minutes: 35, how: "The riverside road is the quickest way to the centre." }
dishes:
  - { name: sopa paraguaya, for: snack, about: "A solid cornbread of cheese and onion, despite the name." }
  - { name: vori vori, for: meal, about: "Chicken broth with little maize and cheese dumplings." }
  - { name: tereré, for: drink, diets: [vegetarian, vegan], about: "Ice-cold mate with fresh herbs crushed in a mortar." }
sights:
  - { name: Palacio de los López, is: landmark, area: Centro, at: [-25.2777, -57.6375], fame: 5, minutes: 25, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "A palace its builder never moved into", about: "War overtook Francisco Solano López, and it is now the president's office, seen from outside." }
  - { name: National Pantheon of the Heroes, is: landmark, area: Centro, at: [-25.2822, -57.6352], fame: 5, minutes: 25, tags: [history], setting: indoor, price: 0, hours: "Tu-Sa 08:00-16:30",
      why: "Les Invalides in miniature", about: "Presidents lie beside the child soldiers of Acosta Ñu." }
  - { name: Museo del Barro, is: gallery, area: Villa Morra, at: [-25.2830, -57.5590], fame: 5, minutes: 90, tags: [art, history], setting: indoor, price: 1, hours: "We-Sa 14:00-19:30",
      why: "Masks, saints and protest art as equals", about: "Indigenous, rural and city artists share one thoughtful collection." }
  - { name: Casa de la Independencia, is: museum, area: Centro, at: [-25.2805, -57.6365], fame: 4, minutes: 30, tags: [history], setting: indoor, price: 0, hours: "Tu-Fr 08:00-17:00; Sa 09:00-13:00",
      why: "Where the plot of 1811 was hatched", about: "The conspirators slipped down its side alley and won without a shot." }
  - { name: The Costanera, is: viewpoint, area: Centro, at: [-25.2755, -57.6340], fame: 4, minutes: 60, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "Skates and pedal carts by the bay", about: "People arrive as the heat drops, though nobody swims." }
  - { name: Mercado 4, is: market, area: Centro, at: [-25.2995, -57.6220], fame: 4, minutes: 70, tags: [food, shopping, local-life], setting: mixed, price: 0, hours: "Mo-Sa 07:00-17:00", best: morning,
      why: "Remedies, radios and fish soup", about: "Covered passages swallow several blocks, with Korean diners on the fringes." }
  - { name: Manzana de la Rivera, is: museum, area: Centro, at: [-25.2785, -57.6382], fame: 3, minutes: 40, tags: [history, art], setting: indoor, price: 0, hours: "Mo-Fr 08:00-18:00",
      why: "Nine old houses knocked together", about: "The earliest, from 1750, tells the story of the city." }
  - { name: The Cabildo, is: museum, area: Centro, at: [-25.2795, -57.6335], fame: 3, minutes: 40, tags: [history, music], setting: indoor, price: 0, hours: "Tu-Fr 09:00-17:00",
      why: "Harps in the former parliament", about: "One room remembers the guitarist Agustín Barrios." }
  - { name: Metropolitan Cathedral, is: church, area: Centro, at: [-25.2810, -57.6323], fame: 3, minutes: 20, tags: [religion], setting: indoor, price: 0, hours: "09:00-11:30", everyDay: true,
      why: "A silvered altar in a plain nave", about: "The diocese dates from 1547 and the building from 1845." }
  - { name: Botanical Garden, is: park, area: Trinidad, at: [-25.2510, -57.5750], fame: 3, minutes: 80, tags: [nature], setting: outdoor, price: 1, hours: "Tu-Su 08:00-16:00", kids: great,
      why: "Native forest within the city", about: "The grounds are shabby but shady, with lapacho trees flowering pink in winter." }
  - { name: Plaza Uruguaya, is: square, area: Centro, at: [-25.2848, -57.6298], fame: 2, minutes: 25, tags: [local-life, architecture], setting: outdoor, price: 0, hours: "07:00-19:00",
      why: "Bookstalls facing an 1860s station", about: "Herb sellers will rent you a jug and cup for tereré." }
  - { name: Paseo Carmelitas, is: nightlife, area: Villa Morra, at: [-25.2850, -57.5750], fame: 2, minutes: 80, tags: [nightlife], setting: mixed, price: 0, hours: "18:00-01:00", best: evening, kids: dull,
      why: "Beer served in buckets of ice", about: "Several pubs share one courtyard off Avenida España." }
eateries:
  - { name: Bolsi, area: Centro, at: [-25.2822, -57.6368], cuisine: [paraguayan], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "07:00-23:30", why: "A horseshoe counter going since 1960" }
  - { name: Bar San Roque, area: Centro, at: [-25.2860, -57.6270], cuisine: [paraguayan], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 11:00-15:00,19:00-22:30", why: "Surubí brought by veteran waiters" }
  - { name: Tierra Colorada, area: Trinidad, at: [-25.2680, -57.5630], cuisine: [paraguayan], price: 4, serves: [lunch, dinner], hours: "Tu-Sa 12:00-14:30,20:00-23:00", book: advised, why: "Cassava and river fish, refined" }
