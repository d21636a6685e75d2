name: Lanzarote
aka: [Arrecife, Puerto del Carmen]
depth: short
country: ES
region: europe
timeZone: Atlantic/Canary
at: [28.9215, -13.6630]
categories: [beach, adventure]
rhythm: beach
tagline: Black lava and low white villages
expect: "Six years of eruptions in the 1730s buried a quarter of Lanzarote, and the artist César Manrique later taught it to show off the result. Nowhere is much over an hour's drive away. It is dry and mild all year but windy, the sea is cool, and the main sights sell timed tickets online."
highlights: [The craters of Timanfaya, A lagoon inside a lava tube, Vines growing in pits of ash]
bestMonths: [3, 4, 5, 6, 9, 10, 11]
nights: [4, 7]
climate:
  highC: [21, 21, 23, 24, 25, 26, 28, 29, 29, 27, 24, 22]
  lowC: [14, 14, 15, 16, 17, 19, 20, 21, 21, 19, 17, 15]
  rainDays: [3, 3, 2, 1, 0, 0, 0, 0, 0, 2, 3, 4]
transport: { mode: car, kmh: 45, accessMinutes: 8, advice: "Roads are good and hire cars cheap. Buses link the resorts with Arrecife but miss most of the sights." }
areas:
  - { name: Puerto del Carmen, at: [28.9215, -13.6630], stay: true, about: "The main resort, midway along the sheltered coast." }
  - { name: South, aka: [Playa Blanca, Yaiza], at: [28.9520, -13.7650], stay: true, about: "Lava fields, vineyards and the palest beaches." }
  - { name: Centre, aka: [Teguise], at: [29.0400, -13.5600], about: "The old capital and the plain around it." }
  - { name: North, aka: [Haría], at: [29.1550, -13.4650], about: "Older, greener volcanoes ending in cliffs." }
hubs:
  - { name: Lanzarote Airport, is: airport, code: ACE, at: [28.9505, -13.6070], by: taxi, minutes: 15, how: "Taxis are metered, and bus 161 serves Puerto del Carmen and Playa Blanca." }
dishes:
  - { name: grilled limpets, for: snack, about: "Served sizzling with green mojo." }
  - { name: sancocho, for: meal, about: "Salt fish with sweet potato and toasted grain dough." }
  - { name: malvasía, for: drink, about: "White wine grown in volcanic grit." }
sights:
  - { name: Timanfaya National Park, aka: [Montañas del Fuego], is: nature, area: South, at: [29.0055, -13.7535], fame: 5, minutes: 130, tags: [nature, science], setting: mixed, price: 3, hours: "09:30-16:00", best: morning, kids: great, book: required,
      why: "Ground hot enough to light straw", about: "A coach loops through the craters, where walking is forbidden." }
  - { name: Jameos del Agua, is: landmark, area: North, at: [29.1572, -13.4320], fame: 5, minutes: 80, tags: [architecture, nature], setting: mixed, price: 2, hours: "10:00-17:30", effort: moderate, book: advised,
      why: "Blind white crabs in a cave lake", about: "Manrique turned a collapsed lava tube into a garden and concert hall." }
  - { name: Cueva de los Verdes, is: nature, area: North, at: [29.1605, -13.4388], fame: 4, minutes: 70, tags: [nature, adventure], setting: indoor, price: 2, hours: "10:00-16:00", kids: great, effort: moderate, book: required,
      why: "A kilometre underground, with a trick", about: "Islanders hid from pirates in these galleries." }
  - { name: César Manrique Foundation, is: gallery, area: Centre, at: [29.0022, -13.5475], fame: 4, minutes: 75, tags: [art, architecture], setting: mixed, price: 2, hours: "10:00-17:30; Jan 1 off",
      why: "A home in five lava bubbles", about: "The flow appears to pour in through the studio window." }
  - { name: Papagayo beaches, is: beach, area: South, at: [28.8425, -13.7880], fame: 4, minutes: 180, tags: [beach], setting: outdoor, price: 1, hours: "24/7", kids: great, effort: moderate,
      why: "Golden coves out of the wind", about: "A dirt toll road crosses a shadeless headland." }
  - { name: Mirador del Río, is: viewpoint, area: North, at: [29.2143, -13.4812], fame: 4, minutes: 45, tags: [views], setting: mixed, price: 1, hours: "10:00-16:45",
      why: "La Graciosa laid out like a map", about: "Two curved windows are hidden in a 475-metre cliff." }
  - { name: La Geria vineyards, aka: [La Geria], is: activity, area: South, at: [28.9690, -13.7140], fame: 4, minutes: 70, tags: [food, nature], setting: mixed, price: 1, hours: "10:00-18:00; Jan 1,Dec 25 off",
      why: "Each vine in its own black hollow", about: "Roadside bodegas pour tastings by the glass." }
  - { name: Cactus Garden, aka: [Jardín de Cactus], is: garden, area: North, at: [29.0803, -13.4763], fame: 3, minutes: 55, tags: [nature], setting: outdoor, price: 1, hours: "10:00-16:45",
      why: "A quarry of spines under a windmill", about: "It was Manrique's last big work." }
  - { name: El Golfo green lagoon, aka: [Charco de los Clicos], is: viewpoint, area: South, at: [28.9780, -13.8290], fame: 3, minutes: 35, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", daylight: true, best: sunset,
      why: "A green pool in half a crater", about: "Algae colour the water behind a black beach." }
  - { name: Famara Beach, is: beach, area: Centre, at: [29.1160, -13.5560], fame: 3, minutes: 100, tags: [beach, sport], setting: outdoor, price: 0, hours: "24/7",
      why: "Surf under a wall of cliffs", about: "Currents make it better for lessons and walks than for swimming." }
  - { name: Teguise market, is: market, area: Centre, at: [29.0600, -13.5600], fame: 3, minutes: 90, tags: [shopping], setting: outdoor, price: 0, hours: "Su 09:00-14:00", best: morning,
      why: "Sunday stalls in the old capital", about: "For the rest of the week its white streets are nearly silent." }
  - { name: Playa Grande, is: beach, area: Puerto del Carmen, at: [28.9205, -13.6580], fame: 3, minutes: 140, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Easy bathing with lifeguards", about: "A kilometre of brown sand runs below the resort strip." }
eateries:
  - { name: El Diablo, area: South, at: [29.0056, -13.7530], cuisine: [canarian], price: 3, serves: [lunch], hours: "12:00-15:30",
      why: "Chicken grilled over the volcano", tip: "It is inside Timanfaya, so you need a park ticket." }
  - { name: El Risco, area: Centre, at: [29.1185, -13.5650], cuisine: [seafood], price: 3, serves: [lunch], hours: "Tu-Su 12:00-16:30", book: advised,
      why: "Moray crisps on the Famara shore" }
  - { name: Casa-Museo del Campesino, area: Centre, at: [29.0160, -13.6155], cuisine: [canarian], price: 2, serves: [lunch], hours: "12:00-16:00",
      why: "Goat stew in a model farmstead" }
  - { name: La Lonja, area: Puerto del Carmen, at: [28.9212, -13.6740], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "12:00-22:30",
      why: "The fish market's own tapas bar" }
