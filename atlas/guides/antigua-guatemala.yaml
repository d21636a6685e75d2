name: Antigua Guatemala
aka: [La Antigua, Antigua]
depth: short
country: GT
region: latin-america
timeZone: America/Guatemala
at: [14.5570, -90.7337]
categories: [city, adventure]
tagline: Ruined convents under three volcanoes
expect: >-
  The old capital was abandoned after the earthquakes of 1773, leaving roofless churches among low, painted houses.
  It is small and easy to walk, though the cobbles are rough and weekend traffic is thick. Rooms for Holy Week sell out months ahead, and the Acatenango climb needs two extra days.
highlights: [Agua volcano framed by the yellow arch, Fallen domes and cloister gardens, Sawdust carpets in Lent]
bestMonths: [1, 2, 3, 4, 11, 12]
nights: [2, 4]
climate:
  highC: [23, 24, 26, 26, 26, 24, 24, 24, 24, 23, 23, 23]
  lowC: [11, 11, 12, 14, 15, 15, 15, 15, 15, 14, 13, 12]
  rainDays: [1, 1, 2, 4, 12, 20, 16, 17, 20, 13, 4, 2]
closingDays: Jan 1,Dec 25 off
transport: { mode: taxi, kmh: 15, accessMinutes: 6, advice: "Nearly everything is within twenty minutes on foot. Tuk-tuks take quetzales at a fare agreed first, and Uber works too." }
areas:
  - { name: Centro, at: [14.5580, -90.7335], stay: true, about: "The colonial grid around the main square." }
  - { name: Candelaria, at: [14.5650, -90.7300], about: "The quiet north-east corner, below the hill of the cross." }
hubs:
  - { name: La Aurora Airport, is: airport, code: GUA, at: [14.5870, -90.5300], by: taxi, minutes: 80, how: "Shared shuttles and taxis cross from Guatemala City, taking two hours in bad traffic." }
dishes:
  - { name: pepián, for: meal, about: "Chicken in a dark sauce of roasted seeds, tomato and chilli." }
  - { name: rellenitos, for: snack, diets: [vegetarian], about: "Plantain dumplings filled with sweet black beans." }
  - { name: Antigua coffee, for: drink, about: "Grown in shade on the volcanic slopes around town." }
sights:
  - { name: Santa Catalina Arch, aka: [Arco de Santa Catalina], is: landmark, area: Centro, at: [14.5597, -90.7342], fame: 5, minutes: 25, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7", best: morning, daylight: true,
      why: "The nuns' hidden way over the street", about: "Stand on the north side early, before cloud covers the volcano." }
  - { name: Parque Central, is: square, area: Centro, at: [14.5569, -90.7337], fame: 5, minutes: 35, tags: [local-life, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Jacarandas and a mermaid fountain", about: "Central America was governed from the long arcade on its south side." }
  - { name: Cerro de la Cruz, is: viewpoint, area: Candelaria, at: [14.5668, -90.7315], fame: 5, minutes: 60, tags: [views, nature], setting: outdoor, price: 0, hours: "08:00-17:30", effort: moderate,
      why: "The whole grid with Agua behind it", about: "A paved path climbs through pines in about fifteen minutes." }
  - { name: La Merced, aka: [Iglesia de La Merced], is: church, area: Centro, at: [14.5616, -90.7345], fame: 4, minutes: 45, tags: [architecture, religion], setting: mixed, price: 1, hours: "09:00-17:30",
      why: "White stucco piped on yellow walls", about: "The cloister next door has an enormous fountain shaped like a water lily." }
  - { name: Cathedral ruins, aka: [Antigua Guatemala Cathedral], is: ruins, area: Centro, at: [14.5566, -90.7324], fame: 4, minutes: 40, tags: [history, architecture], setting: outdoor, price: 1, hours: "09:00-17:00",
      why: "Brick arches holding up only sky", about: "Enter from 5a Calle, behind the part rebuilt as a parish church." }
  - { name: Las Capuchinas, aka: [Convento de las Capuchinas], is: ruins, area: Centro, at: [14.5598, -90.7312], fame: 4, minutes: 50, tags: [history, architecture], setting: mixed, price: 1, hours: "09:00-17:00",
      why: "Eighteen cells in a round tower", about: "Try singing in the ring-shaped cellar beneath them." }
  - { name: Casa Santo Domingo museums, is: museum, area: Centro, at: [14.5590, -90.7275], fame: 4, minutes: 90, tags: [art, history], setting: indoor, price: 1, hours: "Mo-Sa 10:00-18:00; Su 11:45-18:00",
      why: "Crypts, silver and Maya pottery", about: "A hotel has grown up among the remains of the richest monastery in town." }
  - { name: San Francisco el Grande, is: church, area: Centro, at: [14.5537, -90.7295], fame: 3, minutes: 45, tags: [religion, history], setting: mixed, price: 1, hours: "09:00-16:30",
      why: "The tomb of Hermano Pedro", about: "Crutches left by the cured hang in a hall beside the ruined friary." }
  - { name: Antigua market, is: market, area: Centro, at: [14.5582, -90.7385], fame: 3, minutes: 55, tags: [food, shopping, local-life], setting: mixed, price: 0, hours: "07:30-16:30", best: morning,
      why: "A maze beside the painted buses", about: "Village sellers swell it on Mondays, Thursdays and Saturdays." }
  - { name: La Recolección, is: ruins, area: Centro, at: [14.5610, -90.7410], fame: 2, minutes: 40, tags: [history], setting: outdoor, price: 1, hours: "09:00-17:00", kids: great,
      why: "Masonry left where it fell", about: "Lumps of vault as big as cars fill the nave." }
  - { name: ChocoMuseo workshop, is: activity, area: Centro, at: [14.5588, -90.7341], fame: 3, minutes: 120, tags: [food], setting: indoor, price: 3, hours: "10:45-13:00", book: advised, kids: great,
      why: "Roast, grind and mould your own bar", about: "The class includes cacao drunk the Maya way, with chilli." }
  - { name: Café No Sé, is: nightlife, area: Centro, at: [14.5557, -90.7295], fame: 2, minutes: 80, tags: [nightlife, music], setting: indoor, price: 1, hours: "18:00-24:00", best: evening, kids: no,
      why: "Candles, guitars and mezcal", about: "The back bar is reached through a very low door." }
eateries:
  - { name: La Fonda de la Calle Real, area: Centro, at: [14.5585, -90.7347], cuisine: [guatemalan], price: 2, serves: [lunch, dinner], hours: "12:00-21:30", why: "Pepián and caldo real since 1975" }
  - { name: Doña Luisa Xicotencatl, area: Centro, at: [14.5575, -90.7318], cuisine: [bakery, cafe], price: 1, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "08:00-19:00", why: "Banana bread still warm" }
  - { name: La Cuevita de los Urquizú, area: Centro, at: [14.5596, -90.7305], cuisine: [guatemalan], price: 2, serves: [lunch], hours: "11:00-16:00", why: "Point at the clay pot you fancy" }
  - { name: Rainbow Café, area: Centro, at: [14.5553, -90.7362], cuisine: [international], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan], hours: "08:00-22:00", why: "Falafel and music in a courtyard" }
  - { name: Mesón Panza Verde, area: Centro, at: [14.5510, -90.7338], cuisine: [european], price: 4, serves: [lunch, dinner], hours: "Tu-Su 12:00-15:00,18:00-21:30", book: advised, why: "Dinner under a stone vault" }
