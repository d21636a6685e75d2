name: San Salvador
depth: short
country: SV
region: latin-america
timeZone: America/El_Salvador
at: [13.6925, -89.2390]
categories: [city]
tagline: Pupusas at the foot of a volcano
expect: >-
  El Salvador's capital has a newly scrubbed centre, malls on the western slopes and a crater half an hour from both.
  Street crime has fallen sharply under a state of exception that also allows arrest without normal safeguards, so carry identification. The currency is the US dollar.
highlights: [Rainbow light inside El Rosario, The rim of El Boquerón, Pupusas off the griddle]
bestMonths: [1, 2, 3, 11, 12]
nights: [2, 3]
climate:
  highC: [30, 31, 32, 32, 31, 30, 30, 30, 29, 29, 29, 30]
  lowC: [16, 17, 18, 19, 20, 20, 19, 19, 19, 19, 18, 17]
  rainDays: [1, 1, 1, 4, 12, 18, 20, 20, 20, 14, 4, 1]
closingDays: Jan 1,Dec 25 off
transport:
  mode: taxi
  kmh: 20
  accessMinutes: 8
  advice: "Uber is cheap in town. For the volcano or Los Planes, pay the driver to wait, and carry small notes."
  links: [[El Boquerón, San Benito, taxi, 40], [El Boquerón, Centro, taxi, 55], [El Boquerón, Antiguo Cuscatlán, taxi, 40], [El Boquerón, Los Planes, taxi, 70]]
areas:
  - { name: San Benito, at: [13.6925, -89.2400], stay: true, about: "Hotels, museums and the bars of the Zona Rosa." }
  - { name: Centro, at: [13.6980, -89.1910], about: "Three plazas and the main monuments." }
  - { name: Antiguo Cuscatlán, at: [13.6740, -89.2410], about: "A university suburb known for its pupuserías." }
  - { name: El Boquerón, at: [13.7340, -89.2790], about: "Cool coffee country on top of the volcano." }
  - { name: Los Planes, at: [13.6300, -89.1880], about: "A ridge south of town where families spend Sundays." }
hubs:
  - { name: El Salvador Airport, is: airport, code: SAL, at: [13.4450, -89.0570], by: taxi, minutes: 50, how: "It lies near the coast, 45 km away by motorway." }
dishes:
  - { name: pupusas, for: meal, about: "Griddled maize cakes filled with cheese, beans or pork, under pickled cabbage." }
  - { name: yuca frita, for: snack, about: "Fried cassava with crackling and tomato sauce." }
  - { name: horchata de morro, for: drink, about: "A cold drink of ground gourd seeds and spices." }
sights:
  - { name: El Rosario Church, aka: [Iglesia El Rosario], is: church, area: Centro, at: [13.6975, -89.1886], fame: 5, minutes: 35, tags: [architecture, art, religion], setting: indoor, price: 1, hours: "Mo-Sa 09:00-11:30,14:00-16:30",
      why: "A grey hangar with a rainbow inside", about: "Rubén Martínez set coloured glass in a concrete arch and made the Stations from scrap iron." }
  - { name: El Boquerón National Park, is: nature, area: El Boquerón, at: [13.7345, -89.2790], fame: 5, minutes: 80, tags: [nature, views], setting: outdoor, price: 1, hours: "08:00-16:00", best: morning, effort: moderate,
      why: "A small crater inside a huge one", about: "Twenty minutes of steps lead to platforms above the cone left in 1917." }
  - { name: Metropolitan Cathedral, aka: [San Salvador Cathedral], is: church, area: Centro, at: [13.6985, -89.1911], fame: 4, minutes: 35, tags: [religion, history], setting: indoor, price: 0, hours: "08:00-12:00,14:00-16:30", everyDay: true,
      why: "Óscar Romero's bronze tomb", about: "The murdered archbishop, now a saint, lies in the crypt." }
  - { name: National Palace, is: palace, area: Centro, at: [13.6976, -89.1918], fame: 4, minutes: 45, tags: [history, architecture], setting: indoor, price: 1, hours: "Tu-Su 09:00-16:00",
      why: "State rooms in red, blue and pink", about: "The whole government once fitted around its courtyard; official events sometimes close it." }
  - { name: National Library, aka: [BINAES], is: landmark, area: Centro, at: [13.6968, -89.1914], fame: 4, minutes: 60, tags: [architecture, views], setting: indoor, price: 0, hours: "24/7", best: evening, kids: great,
      why: "Lego and books at any hour", about: "Seven glass storeys paid for by China overlook the floodlit plaza." }
  - { name: MARTE, aka: [Museo de Arte de El Salvador], is: gallery, area: San Benito, at: [13.6927, -89.2420], fame: 3, minutes: 70, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Painting before and after the war", about: "The galleries stand behind a giant stone mosaic of a naked man." }
  - { name: National Museum of Anthropology, aka: [MUNA], is: museum, area: San Benito, at: [13.6872, -89.2387], fame: 3, minutes: 70, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 09:00-16:00",
      why: "Maya and Pipil clay and stone", about: "Other rooms cover indigo, coffee and migration, mostly in Spanish." }
  - { name: Puerta del Diablo, is: viewpoint, area: Los Planes, at: [13.6240, -89.1905], fame: 3, minutes: 60, tags: [views, nature], setting: outdoor, price: 1, hours: "08:00-17:30", effort: moderate,
      why: "The Pacific through a split crag", about: "Walkways look down on Panchimalco and across to Lake Ilopango." }
  - { name: La Laguna Botanical Garden, is: garden, area: Antiguo Cuscatlán, at: [13.6700, -89.2475], fame: 3, minutes: 60, tags: [nature], setting: outdoor, price: 1, hours: "Tu-Su 09:00-16:30", kids: great,
      why: "Iguanas on an old crater floor", about: "Ponds and tall trees survive in the middle of an industrial estate." }
  - { name: Parque Cuscatlán, is: park, area: Centro, at: [13.6990, -89.2070], fame: 3, minutes: 45, tags: [history, local-life], setting: outdoor, price: 0, hours: "07:00-19:00",
      why: "A black wall of wartime names", about: "Raised walkways and playgrounds share the park with the memorial to civilian victims." }
  - { name: National Craft Market, is: market, area: San Benito, at: [13.6850, -89.2365], fame: 2, minutes: 35, tags: [shopping], setting: mixed, price: 0, hours: "09:00-17:00", best: morning,
      why: "Hammocks and La Palma woodwork", about: "Small shops line a quiet yard off the Pan-American Highway." }
eateries:
  - { name: La Pampa El Volcán, area: El Boquerón, at: [13.7230, -89.2700], cuisine: [steak], price: 3, serves: [lunch, dinner], hours: "12:00-21:00", why: "Grills with the city far below" }
  - { name: Antiguo Cuscatlán pupuserías, area: Antiguo Cuscatlán, at: [13.6730, -89.2410], cuisine: [salvadoran], price: 1, serves: [dinner], diets: [vegetarian], hours: "16:00-21:30", why: "Rival griddles near the town square" }
  - { name: Al Pomodoro, area: San Benito, at: [13.6900, -89.2405], cuisine: [italian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:30", why: "Pasta between the two museums" }
