name: Galway
aka: [Gaillimh]
depth: short
country: IE
region: europe
timeZone: Europe/Dublin
at: [53.2725, -9.0525]
categories: [city]
tagline: Fiddles and oysters on a windy bay
expect: "Galway has few monuments and a great deal of street life, packed into a handful of lanes by a racing river. A day covers the town, and it is the usual base for Connemara, the Aran Islands and the Cliffs of Moher. Rain comes sideways, and July's arts festival and races fill every bed."
highlights: [A pub session in the West End, The prom to Salthill, Native oysters with stout]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [9, 9, 11, 13, 16, 18, 19, 19, 17, 14, 11, 9]
  lowC: [3, 3, 4, 6, 8, 11, 13, 12, 11, 8, 5, 4]
  rainDays: [18, 16, 16, 13, 13, 13, 15, 16, 15, 18, 19, 19]
closingDays: Dec 25,Dec 26 off
transport: { mode: bus, kmh: 14, accessMinutes: 12, advice: "Walk everywhere in town. Bus 401 runs from Eyre Square to Salthill, for cash or a Leap card." }
areas:
  - { name: Latin Quarter, aka: [City centre], at: [53.2720, -9.0535], stay: true, about: "The medieval streets and the West End across the bridge." }
  - { name: Salthill, at: [53.2595, -9.0800], stay: true, about: "An old-fashioned seaside suburb." }
hubs:
  - { name: Galway Ceannt station, is: station, at: [53.2737, -9.0470], by: walk, minutes: 7, how: "Dublin trains and coaches stop just off Eyre Square." }
  - { name: Shannon Airport, is: airport, code: SNN, at: [52.6925, -8.9205], by: bus, minutes: 115, how: "Bus 51 runs about hourly by way of Ennis." }
dishes:
  - { name: Galway oysters, for: snack, about: "Flat natives, in season from September to April." }
  - { name: seafood chowder, for: meal, about: "Creamy and smoky, with brown soda bread." }
  - { name: Connemara lamb, for: meal, about: "Lean hill lamb, roasted or stewed." }
sights:
  - { name: Shop Street and Quay Street, is: quarter, area: Latin Quarter, at: [53.2715, -9.0537], fame: 5, minutes: 60, tags: [local-life, music, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Buskers between painted pubs", about: "The main drag passes Lynch's Castle and other merchants' stonework." }
  - { name: Salthill Promenade, aka: [Blackrock Diving Tower], is: viewpoint, area: Salthill, at: [53.2580, -9.0830], fame: 5, minutes: 70, tags: [views, beach], setting: outdoor, price: 0, hours: "24/7", daylight: true, best: sunset,
      why: "Galway Bay and the hills of Clare", about: "Custom says to kick the wall by the diving tower before turning back." }
  - { name: Spanish Arch and the Long Walk, aka: [Spanish Arch], is: landmark, area: Latin Quarter, at: [53.2698, -9.0540], fame: 4, minutes: 25, tags: [history, views], setting: outdoor, price: 0, hours: "24/7",
      why: "The old wine quay", about: "A stub of wall from 1584 leads to a row of coloured houses." }
  - { name: Session at the Crane Bar, is: nightlife, area: Latin Quarter, at: [53.2698, -9.0605], fame: 4, minutes: 90, tags: [music, nightlife], setting: indoor, price: 1, hours: "21:00-23:30", best: evening, kids: no,
      why: "Traditional music, listened to", about: "Players gather nightly in this plain pub on Sea Road." }
  - { name: Galway Cathedral, is: church, area: Latin Quarter, at: [53.2752, -9.0575], fame: 4, minutes: 30, tags: [religion, architecture], setting: indoor, price: 0, hours: "08:30-18:00; Su 13:30-17:30",
      why: "Green marble on the old jail site", about: "Finished in 1965, it includes a mosaic of John F. Kennedy." }
  - { name: Galway City Museum, is: museum, area: Latin Quarter, at: [53.2697, -9.0535], fame: 3, minutes: 60, tags: [history], setting: indoor, price: 0, hours: "Tu-Sa 10:00-17:00",
      why: "A sailing hooker hung in the stairwell", about: "Three floors cover the town, the revolution and the sea." }
  - { name: Galway Market, is: market, area: Latin Quarter, at: [53.2724, -9.0540], fame: 3, minutes: 40, tags: [food, shopping], setting: outdoor, price: 0, hours: "Sa 09:00-17:00; Su 12:00-17:00", best: morning,
      why: "Doughnuts and oysters by the railings", about: "Weekend stalls squeeze along Churchyard Street." }
  - { name: St Nicholas' Collegiate Church, is: church, area: Latin Quarter, at: [53.2727, -9.0538], fame: 3, minutes: 20, tags: [history, religion], setting: indoor, price: 0, hours: "Mo-Sa 10:00-17:00; Su 13:00-17:00",
      why: "In use since about 1320", about: "Cromwell's troops defaced its angels, and Columbus may have prayed here." }
  - { name: The Claddagh, aka: [Nimmo's Pier], is: quarter, area: Latin Quarter, at: [53.2680, -9.0560], fame: 3, minutes: 35, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Swans off the village of the ring", about: "The thatched cottages have gone, but the quay has the best view of town." }
  - { name: Galway Atlantaquaria, is: aquarium, area: Salthill, at: [53.2605, -9.0745], fame: 2, minutes: 70, tags: [animals], setting: indoor, price: 2, hours: "10:00-17:00", kids: great,
      why: "Rays and starfish from Irish waters", about: "Keepers give feeding tours under a fin whale skeleton." }
  - { name: Corrib Princess cruise, is: boat, area: Latin Quarter, at: [53.2785, -9.0560], fame: 2, minutes: 95, tags: [nature], setting: mixed, price: 2, hours: "May-Sep 14:25-16:00",
      why: "Upriver past an ivy-clad castle", about: "Two sailings a day leave Woodquay for the lough." }
  - { name: Eyre Square, is: square, area: Latin Quarter, at: [53.2744, -9.0492], fame: 3, minutes: 15, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "Banners of the fourteen tribes", about: "A merchant's doorway stands alone beside a fountain of rust-red sails." }
eateries:
  - { name: McDonagh's, area: Latin Quarter, at: [53.2705, -9.0545], cuisine: [fish-and-chips], price: 1, serves: [lunch, dinner], hours: "Tu-Sa 12:00-21:00", kids: great,
      why: "Ray and chips on Quay Street" }
  - { name: Ard Bia at Nimmos, area: Latin Quarter, at: [53.2695, -9.0540], cuisine: [irish], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Sa 10:00-15:00,18:00-21:00; Su 10:00-15:00", book: advised,
      why: "A stone boathouse behind the Arch" }
  - { name: Kai, area: Latin Quarter, at: [53.2695, -9.0612], cuisine: [irish], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Sa 12:00-15:00,18:30-21:30", book: advised,
      why: "A short menu from nearby farms" }
  - { name: The Dough Bros, area: Latin Quarter, at: [53.2722, -9.0518], cuisine: [pizza], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:00",
      why: "Wood-fired pizza with Irish toppings" }
