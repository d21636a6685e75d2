name: Bogotá
aka: [Bogota, Santa Fe de Bogotá]
depth: short
country: CO
region: latin-america
timeZone: America/Bogota
at: [4.5985, -74.0730]
categories: [city]
tagline: Brick, gold and thin mountain air
expect: >-
  Colombia's capital runs along the foot of a green ridge at 2,640 metres, with museums in the colonial south and restaurants in the north.
  Take a jacket and go gently on the first day. Phone theft and drink spiking are real risks, and La Candelaria's side streets should be avoided late at night.
highlights: [The Muisca raft in the Gold Museum, The city from Monserrate, Car-free avenues on Sunday mornings]
bestMonths: [1, 2, 7, 8, 12]
nights: [2, 4]
climate:
  highC: [20, 20, 20, 20, 19, 19, 18, 19, 19, 19, 19, 20]
  lowC: [6, 7, 8, 9, 9, 9, 8, 8, 8, 8, 8, 7]
  rainDays: [5, 8, 11, 14, 15, 12, 11, 10, 11, 15, 13, 8]
closingDays: Jan 1,Dec 25 off
transport: { mode: taxi, kmh: 16, accessMinutes: 8, advice: "Order taxis by app and never hail one. TransMilenio buses beat the jams but are packed, and need a TuLlave card." }
areas:
  - { name: La Candelaria, at: [4.5980, -74.0730], stay: true, about: "Sloping colonial streets full of students." }
  - { name: Centro Internacional, at: [4.6140, -74.0700], about: "Office towers, with La Macarena's bistros uphill." }
  - { name: Chapinero, at: [4.6600, -74.0550], stay: true, about: "The dining and nightlife districts of the north." }
  - { name: Usaquén, at: [4.6950, -74.0310], about: "A former village with its square intact." }
  - { name: Salitre, at: [4.6650, -74.0980], about: "The big parks of the west." }
hubs:
  - { name: El Dorado Airport, is: airport, code: BOG, at: [4.6980, -74.1410], by: taxi, minutes: 45, how: "Join the official taxi queue and ignore offers inside the hall." }
dishes:
  - { name: ajiaco, for: meal, about: "Chicken and three kinds of potato in a soup, with capers and cream." }
  - { name: chocolate con queso, for: snack, diets: [vegetarian], about: "Hot chocolate with fresh cheese to drop into it." }
  - { name: lulo juice, for: drink, diets: [vegetarian, vegan], about: "A tart green fruit somewhere between lime and rhubarb." }
sights:
  - { name: Gold Museum, aka: [Museo del Oro], is: museum, area: La Candelaria, at: [4.6018, -74.0720], fame: 5, minutes: 120, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Sa 09:00-18:00; Su 10:00-16:00",
      why: "The tiny raft behind El Dorado", about: "Thousands of pre-Hispanic pieces end in a dark round room that slowly lights up." }
  - { name: Monserrate, is: viewpoint, area: La Candelaria, at: [4.6030, -74.0612], fame: 5, minutes: 140, tags: [views, religion], setting: outdoor, price: 1, hours: "Mo-Sa 07:00-18:30; Su 06:00-16:30", kids: great, everyDay: true,
      why: "A funicular to 3,150 metres", about: "The white sanctuary on the ridge looks over the entire plateau.", tip: "Pilgrims make the queues very long on Sundays." }
  - { name: Botero Museum, aka: [Museo Botero], is: gallery, area: La Candelaria, at: [4.5967, -74.0732], fame: 5, minutes: 75, tags: [art], setting: indoor, price: 0, hours: "Mo,We-Sa 09:00-19:00; Su 10:00-17:00",
      why: "A very well-fed Mona Lisa", about: "The painter gave 123 of his own works, along with his Picassos and Monets." }
  - { name: Plaza de Bolívar, is: square, area: La Candelaria, at: [4.5981, -74.0760], fame: 4, minutes: 35, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Church, Congress, court and pigeons", about: "The Palace of Justice is the newest side, rebuilt after the siege of 1985." }
  - { name: Chorro de Quevedo, is: quarter, area: La Candelaria, at: [4.5972, -74.0697], fame: 4, minutes: 50, tags: [art, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true, best: afternoon,
      why: "Murals, storytellers and maize beer", about: "A funnel-shaped alley leads to the little square where the city may have been founded." }
  - { name: Paloquemao Market, is: market, area: Centro Internacional, at: [4.6158, -74.0842], fame: 4, minutes: 80, tags: [food, local-life], setting: indoor, price: 0, hours: "Mo-Sa 06:00-16:00; Su 06:00-14:00", best: morning,
      why: "Fruit you have no names for", about: "Flower wholesalers fill the car park until about nine." }
  - { name: National Museum of Colombia, is: museum, area: Centro Internacional, at: [4.6155, -74.0688], fame: 4, minutes: 100, tags: [history, art], setting: indoor, price: 2, hours: "Tu-Su 09:00-17:00",
      why: "A country's story in prison wings", about: "A meteorite sits at the centre of the cross-shaped jail." }
  - { name: Santa Clara Museum, is: church, area: La Candelaria, at: [4.5968, -74.0775], fame: 3, minutes: 35, tags: [art, religion], setting: indoor, price: 1, hours: "Tu-Su 10:00-16:00",
      why: "A vault of a thousand gilt flowers", about: "Enclosed nuns followed Mass in this church from behind lattices." }
  - { name: Bogotá Botanical Garden, is: garden, area: Salitre, at: [4.6680, -74.0998], fame: 3, minutes: 100, tags: [nature], setting: mixed, price: 1, hours: "Tu-Su 09:00-17:00", kids: great,
      why: "From high moor to Amazon under glass", about: "Wax palms grow outside the linked greenhouses; it shuts on the Tuesday after a holiday Monday." }
  - { name: Usaquén flea market, is: market, area: Usaquén, at: [4.6960, -74.0300], fame: 3, minutes: 90, tags: [shopping, food], setting: outdoor, price: 0, hours: "Su 09:30-17:00",
      why: "Sunday crafts and buskers", about: "Makers set up in the lanes above the church." }
  - { name: Quinta de Bolívar, is: museum, area: La Candelaria, at: [4.6026, -74.0630], fame: 2, minutes: 45, tags: [history, nature], setting: mixed, price: 1, hours: "Tu-Su 10:00-16:00",
      why: "The Liberator's house and garden", about: "He stayed between campaigns in this low villa near the Monserrate station." }
  - { name: Zona T, is: nightlife, area: Chapinero, at: [4.6677, -74.0537], fame: 3, minutes: 100, tags: [nightlife, music], setting: mixed, price: 0, hours: "18:00-01:00", best: evening, kids: dull,
      why: "Heated terraces and late dancing", about: "Two pedestrian streets anchor several blocks of clubs." }
eateries:
  - { name: La Puerta Falsa, area: La Candelaria, at: [4.5977, -74.0748], cuisine: [colombian], price: 1, serves: [breakfast, lunch, snack], hours: "08:00-18:00", why: "Tamales and chocolate since 1816" }
  - { name: Prudencia, area: La Candelaria, at: [4.5960, -74.0710], cuisine: [international], price: 4, serves: [lunch], diets: [vegetarian], hours: "We-Sa 12:00-16:00", book: advised, why: "A slow, wood-smoked set lunch" }
  - { name: Andrés DC, area: Chapinero, at: [4.6665, -74.0545], cuisine: [colombian, steak], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", kids: great, why: "Steak amid floors of junk and cumbia" }
  - { name: Mini-Mal, area: Chapinero, at: [4.6425, -74.0595], cuisine: [colombian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Sa 12:30-15:00,19:00-21:30", why: "Pacific and Amazon ingredients" }
