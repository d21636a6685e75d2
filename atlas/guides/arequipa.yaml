name: Arequipa
depth: short
country: PE
region: latin-america
timeZone: America/Lima
at: [-16.3988, -71.5369]
categories: [city]
tagline: White stone under El Misti
expect: >-
  Peru's second city is carved from pale volcanic rock and has sun nearly every day, with three volcanoes on the skyline.
  At 2,335 metres it is a useful step on the way to Cusco. The traditional restaurants serve lunch only, and Colca Canyon needs a night away.
highlights: [The painted lanes of Santa Catalina, Stuffed peppers in a picantería, An Inca girl preserved by ice]
bestMonths: [4, 5, 6, 7, 8, 9, 10, 11]
nights: [2, 3]
climate:
  highC: [22, 22, 22, 23, 23, 22, 22, 23, 23, 23, 23, 23]
  lowC: [10, 10, 10, 9, 7, 6, 6, 7, 7, 8, 8, 9]
  rainDays: [5, 6, 3, 0, 0, 0, 0, 0, 0, 0, 0, 1]
closingDays: Jan 1,Dec 25 off
transport: { mode: taxi, kmh: 18, accessMinutes: 7, advice: "The centre and Yanahuara are walkable. Order taxis by app or phone, as bogus cabs have robbed passengers." }
areas:
  - { name: Centro, at: [-16.3980, -71.5365], stay: true, about: "Vaulted houses and churches east of the Chili river." }
  - { name: Yanahuara, at: [-16.3875, -71.5420], stay: true, about: "Geranium-hung lanes on the west bank." }
  - { name: Añashuayco, at: [-16.3590, -71.6080], about: "A quarry ravine beyond the airport." }
hubs:
  - { name: Rodríguez Ballón Airport, is: airport, code: AQP, at: [-16.3445, -71.5680], by: taxi, minutes: 30, how: "Licensed firms have desks in the baggage hall." }
  - { name: Terrapuerto, is: coach, at: [-16.4235, -71.5450], by: taxi, minutes: 20, how: "Take a registered cab from inside the compound." }
dishes:
  - { name: rocoto relleno, for: meal, about: "A hot pepper stuffed with beef and baked under cheese." }
  - { name: adobo, for: meal, about: "Pork stewed in maize beer, eaten on Sunday mornings." }
  - { name: queso helado, for: snack, diets: [vegetarian], about: "Coconut and cinnamon ice, with no cheese in it." }
sights:
  - { name: Santa Catalina Monastery, is: church, area: Centro, at: [-16.3953, -71.5367], fame: 5, minutes: 130, tags: [history, architecture, religion], setting: mixed, price: 2, hours: "09:00-17:00", best: morning,
      why: "A walled town in red and blue", about: "Rich families' daughters kept servants and kitchens along streets closed to outsiders until 1970." }
  - { name: Plaza de Armas, is: square, area: Centro, at: [-16.3988, -71.5369], fame: 5, minutes: 35, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Double arcades turning gold at dusk", about: "The cathedral takes up the whole of the north side." }
  - { name: Museo Santuarios Andinos, is: museum, area: Centro, at: [-16.3999, -71.5378], fame: 4, minutes: 60, tags: [history, science], setting: indoor, price: 1, hours: "Tu-Sa 09:00-17:00; Su 09:00-14:00",
      why: "Juanita, sacrificed on Ampato", about: "Her clothes and offerings are shown, though a replica often stands in for the frozen body." }
  - { name: Arequipa Cathedral, is: church, area: Centro, at: [-16.3981, -71.5365], fame: 4, minutes: 50, tags: [religion, views], setting: indoor, price: 1, hours: "Mo-Sa 10:00-16:00", effort: moderate,
      why: "Up among the bells", about: "The museum tour passes a Belgian organ and a pulpit crushing the devil." }
  - { name: Yanahuara viewpoint, aka: [Mirador de Yanahuara], is: viewpoint, area: Yanahuara, at: [-16.3874, -71.5417], fame: 4, minutes: 35, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "El Misti through inscribed arches", about: "A palm-filled square and a church of 1750 adjoin the terrace." }
  - { name: La Compañía, is: church, area: Centro, at: [-16.3998, -71.5363], fame: 4, minutes: 40, tags: [architecture, art], setting: indoor, price: 1, hours: "Mo-Sa 09:00-12:30,15:00-18:00",
      why: "Parrots painted over a chapel dome", about: "Andean masons covered the front and the cloisters next door with fruit and faces." }
  - { name: San Camilo Market, is: market, area: Centro, at: [-16.4030, -71.5350], fame: 4, minutes: 50, tags: [food, local-life], setting: indoor, price: 0, hours: "07:00-16:00", best: morning,
      why: "Fruit stacked higher than its sellers", about: "Juice counters, olives and hats share an iron-roofed hall." }
  - { name: Ruta del Sillar, is: nature, area: Añashuayco, at: [-16.3590, -71.6080], fame: 3, minutes: 90, tags: [nature, local-life], setting: outdoor, price: 1, hours: "09:00-16:00",
      why: "Where the white blocks are still cut", about: "Quarrymen have carved a church front into the glaring cliff." }
  - { name: Mundo Alpaca, is: museum, area: Centro, at: [-16.3922, -71.5352], fame: 3, minutes: 45, tags: [animals, shopping], setting: mixed, price: 0, hours: "09:00-17:30", kids: great,
      why: "Feed alpacas and sort their fleece", about: "A wool firm shows hand weaving and its old mill machines." }
  - { name: La Recoleta, is: museum, area: Yanahuara, at: [-16.3950, -71.5418], fame: 2, minutes: 60, tags: [history, religion], setting: indoor, price: 1, hours: "Mo-Sa 09:00-12:00,15:00-17:00",
      why: "A friars' library and jungle trophies", about: "Missionaries brought back the stuffed animals and drew the river maps." }
  - { name: San Lázaro, is: quarter, area: Centro, at: [-16.3930, -71.5338], fame: 3, minutes: 35, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Alleys older than the street grid", about: "The first Spanish settlers built here, beside a seasonal stream." }
  - { name: Calle San Francisco, is: nightlife, area: Centro, at: [-16.3962, -71.5350], fame: 2, minutes: 75, tags: [nightlife], setting: mixed, price: 0, hours: "18:00-24:00", best: evening, kids: dull,
      why: "Pisco under barrel vaults", about: "Three blocks of old houses have become bars." }
eateries:
  - { name: La Nueva Palomino, area: Yanahuara, at: [-16.3865, -71.5398], cuisine: [peruvian], price: 2, serves: [lunch], hours: "We-Mo 12:00-17:00", why: "Stone-ground sauces and maize beer" }
  - { name: Zig Zag, area: Centro, at: [-16.3952, -71.5353], cuisine: [peruvian, steak], price: 3, serves: [lunch, dinner], hours: "12:00-22:30", book: advised, why: "Alpaca steak on a hot stone" }
  - { name: Chicha, area: Centro, at: [-16.3960, -71.5365], cuisine: [peruvian], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:00-22:00; Su 12:00-18:00", why: "Regional classics by the convent wall" }
  - { name: Crepisimo, area: Centro, at: [-16.3963, -71.5366], cuisine: [french, cafe], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "09:00-22:00", kids: great, why: "Crêpes in a colonial patio" }
