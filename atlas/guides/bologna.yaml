name: Bologna
aka: [Bologne, Bolonia]
depth: short
country: IT
region: europe
timeZone: Europe/Rome
at: [44.4938, 11.3430]
categories: [city]
tagline: Arcades, red brick and fresh pasta
expect: >-
  Bologna is a university town of brick towers and arcaded pavements, so you can cross it in the rain and stay dry.
  Most people come to eat, and the better trattorias fill days ahead. August is hot and half shut, and trade fairs can double the price of a room.
highlights: [Tagliatelle al ragù where it belongs, The arcaded climb to San Luca, Mortadella and wine in the market lanes]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [7, 10, 15, 19, 24, 29, 32, 31, 26, 19, 12, 7]
  lowC: [0, 1, 4, 8, 13, 17, 19, 19, 15, 11, 6, 1]
  rainDays: [5, 6, 6, 8, 8, 6, 4, 5, 6, 8, 8, 6]
closingDays: Jan 1,Dec 25 off
transport: { mode: bus, kmh: 15, accessMinutes: 10, advice: "The old centre takes half an hour to cross on foot. Tap a bank card on city buses, and do not drive inside the ring road, where cameras issue fines.", links: [[Old Town, San Luca, bus, 40], [University Quarter, San Luca, bus, 50]] }
areas:
  - { name: Old Town, aka: [Centro Storico], at: [44.4938, 11.3430], stay: true, about: "Piazza Maggiore and the arcaded streets that fan out from it." }
  - { name: University Quarter, at: [44.4965, 11.3510], about: "Faculties, cheap bars and late noise along Via Zamboni." }
  - { name: San Luca, at: [44.4792, 11.2981], about: "A wooded pilgrim hill south-west of the walls." }
hubs:
  - { name: Bologna Airport, aka: [Guglielmo Marconi Airport], is: airport, code: BLQ, at: [44.5308, 11.2920], by: train, minutes: 35, how: "The Marconi Express monorail runs to the station, a short bus ride from the centre." }
  - { name: Bologna Centrale, is: station, at: [44.5058, 11.3431], by: bus, minutes: 15, how: "Take a bus or walk down Via dell'Indipendenza. The high-speed platforms are ten minutes underground." }
dishes:
  - { name: tagliatelle al ragù, for: meal, about: "Egg ribbons in a slow meat sauce with very little tomato." }
  - { name: tortellini in brodo, for: meal, about: "Tiny pork-filled parcels floating in capon broth." }
  - { name: mortadella, for: snack, about: "Pink cooked sausage, shaved thin and folded into warm bread." }
sights:
  - { name: Piazza Maggiore, is: square, area: Old Town, at: [44.4938, 11.3430], fame: 5, minutes: 40, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Medieval halls and a bronze Neptune", about: "The main square, ringed by the old seats of government, with Giambologna's fountain at one corner." }
  - { name: Sanctuary of San Luca, aka: [Santuario della Madonna di San Luca], is: church, area: San Luca, at: [44.4792, 11.2981], fame: 5, minutes: 90, tags: [views, religion, architecture], setting: mixed, price: 0, hours: "07:00-12:30,14:30-18:00", effort: moderate, daylight: true,
      why: "The end of a four-kilometre arcade", about: "A hilltop pilgrimage church joined to the city by an unbroken covered walk.", tip: "Ride the road train up from Piazza Maggiore and walk down." }
  - { name: Two Towers, aka: [Le Due Torri, Asinelli Tower], is: landmark, area: Old Town, at: [44.4943, 11.3467], fame: 4, minutes: 15, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "A pair of leaning family towers", about: "Asinelli and Garisenda went up in the 12th century as displays of wealth.", tip: "See them from the street, as climbing is suspended while Garisenda is stabilised." }
  - { name: Quadrilatero, is: market, area: Old Town, at: [44.4935, 11.3448], fame: 4, minutes: 45, tags: [food, local-life], setting: outdoor, price: 0, hours: "Mo-Sa 08:00-19:00", best: morning,
      why: "Lanes of hams, cheeses and pasta", about: "Fishmongers, grocers and delicatessens crowd the alleys east of the square." }
  - { name: Archiginnasio, aka: [Anatomical Theatre], is: palace, area: Old Town, at: [44.4921, 11.3434], fame: 4, minutes: 45, tags: [history, science], setting: indoor, price: 1, hours: "Mo-Sa 10:00-18:00", book: advised,
      why: "A carved wooden dissection theatre", about: "The university's old seat, its walls covered in thousands of students' coats of arms." }
  - { name: Basilica of San Petronio, is: church, area: Old Town, at: [44.4933, 11.3431], fame: 4, minutes: 40, tags: [religion, art], setting: indoor, price: 0, hours: "09:00-13:00,15:00-18:00",
      why: "A giant church left half faced", about: "The Gothic nave holds Cassini's meridian line and a frightening fresco of hell." }
  - { name: Santo Stefano, aka: [Sette Chiese], is: church, area: Old Town, at: [44.4921, 11.3487], fame: 4, minutes: 45, tags: [religion, history], setting: indoor, price: 0, hours: "Tu-Su 09:30-12:30,14:30-18:00",
      why: "Churches nested inside one another", about: "A Romanesque huddle of chapels and cloisters modelled on Jerusalem's holy places." }
  - { name: Clock Tower, aka: [Torre dell'Orologio], is: viewpoint, area: Old Town, at: [44.4937, 11.3421], fame: 3, minutes: 50, tags: [views, history], setting: mixed, price: 2, hours: "Tu-Su 10:00-17:00", effort: moderate, book: required,
      why: "Red roofs from above the square", about: "Two terraces on the town hall, reached past the clock's mechanism." }
  - { name: Pinacoteca Nazionale, is: gallery, area: University Quarter, at: [44.4978, 11.3535], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 09:00-19:00", kids: dull,
      why: "Raphael and the Carracci, uncrowded", about: "Five centuries of Bolognese painting in a former Jesuit college." }
  - { name: Palazzo Poggi Museum, is: museum, area: University Quarter, at: [44.4969, 11.3524], fame: 3, minutes: 70, tags: [science, history], setting: indoor, price: 1, hours: "Tu-Fr 10:00-16:00; Sa,Su 10:00-18:00",
      why: "Wax bodies, model ships and fossils", about: "The teaching collections of an 18th-century science institute, under painted ceilings." }
  - { name: San Michele in Bosco, is: viewpoint, area: Old Town, at: [44.4806, 11.3417], fame: 2, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "Every tower in a single view", about: "A monastery forecourt on the first hill south of the centre." }
  - { name: Giardini Margherita, is: park, area: Old Town, at: [44.4825, 11.3535], fame: 2, minutes: 60, tags: [nature, local-life], setting: outdoor, price: 0, hours: "06:00-24:00", kids: great,
      why: "Lawns, a pond and a greenhouse bar", about: "The park where students picnic and children watch the terrapins." }
eateries:
  - { name: Osteria dell'Orsa, area: University Quarter, at: [44.4971, 11.3473], cuisine: [italian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "12:15-22:30", why: "Cheap ragù at shared tables" }
  - { name: Trattoria Anna Maria, area: University Quarter, at: [44.4977, 11.3500], cuisine: [italian], price: 3, serves: [lunch, dinner], hours: "Tu-Su 12:30-14:30,19:30-22:30", book: advised, why: "Hand-rolled pasta under signed photos" }
  - { name: Tamburini, area: Old Town, at: [44.4939, 11.3456], cuisine: [italian, deli], price: 2, serves: [lunch, snack], hours: "11:00-18:00", why: "Cured-meat boards at a 1932 grocer's" }
  - { name: Sfoglia Rina, area: Old Town, at: [44.4930, 11.3465], cuisine: [pasta], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 11:30-21:00", why: "A pasta shop with tables and a queue" }
