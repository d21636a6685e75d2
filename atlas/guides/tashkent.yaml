name: Tashkent
aka: [Toshkent]
depth: short
country: UZ
region: asia
timeZone: Asia/Tashkent
at: [41.3100, 69.2750]
categories: [city]
tagline: Soviet modernism and cauldrons of plov
expect: "An earthquake in 1966 levelled much of Tashkent, and it was rebuilt with vast avenues, patterned concrete and a showpiece metro. A mud-walled old town hangs on behind the bazaar. It is safe and cheap, but blocks are long and July is scorching."
highlights: [The dome of Chorsu Bazaar, Station-hopping on the metro, Lunch at the plov centre]
bestMonths: [4, 5, 9, 10]
nights: [1, 3]
climate:
  highC: [7, 10, 16, 22, 28, 34, 36, 35, 30, 22, 14, 9]
  lowC: [-2, 0, 5, 10, 15, 19, 20, 19, 14, 8, 4, 0]
  rainDays: [9, 9, 9, 8, 6, 2, 1, 1, 1, 4, 7, 8]
transport: { mode: metro, kmh: 28, accessMinutes: 14, advice: "The metro costs very little and takes bank cards or paper QR tickets. Yandex Go taxis are cheap for everything else." }
areas:
  - { name: Centre, at: [41.3100, 69.2750], stay: true, about: "Parks and ministries round Amir Timur Square." }
  - { name: Old town, at: [41.3300, 69.2380], about: "The bazaar, madrasas and courtyard houses." }
  - { name: Yunusabad, at: [41.3420, 69.2820], about: "The canal district under the television tower." }
hubs:
  - { name: Tashkent Airport, is: airport, code: TAS, at: [41.2620, 69.2670], by: taxi, minutes: 20, how: "Order by app and walk past the drivers at the door." }
  - { name: Tashkent Central station, is: station, at: [41.2915, 69.2870], by: metro, minutes: 20, how: "Fast trains use this station, beside Toshkent metro; some sleepers use the South station." }
dishes:
  - { name: plov, for: meal, diets: [halal], about: "Rice cooked in mutton fat with yellow carrots, eaten at midday." }
  - { name: samsa, for: snack, diets: [halal], about: "A lamb and onion pastry baked on the wall of a clay oven." }
  - { name: norin, for: meal, about: "Cold shredded noodles tossed with horsemeat." }
sights:
  - { name: Chorsu Bazaar, is: market, area: Old town, at: [41.3268, 69.2350], fame: 5, minutes: 90, tags: [food, local-life], setting: mixed, price: 0, hours: "Tu-Su 07:00-18:00", best: morning,
      why: "Rings of stalls under a turquoise dome", about: "Bakers in the bread hall lean head first into their ovens." }
  - { name: Hazrati Imam Complex, aka: [Khast Imam], is: mosque, area: Old town, at: [41.3372, 69.2400], fame: 5, minutes: 75, tags: [religion, history], setting: mixed, price: 1, hours: "09:00-18:00; Fr 09:00-11:30,14:30-18:00",
      why: "The city's religious heart", about: "A 16th-century madrasa and tomb adjoin the huge Centre of Islamic Civilisation." }
  - { name: Tashkent Metro tour, aka: [Kosmonavtlar], is: ride, area: Centre, at: [41.3052, 69.2647], fame: 5, minutes: 75, tags: [architecture, art], setting: indoor, price: 1, hours: "06:00-23:00", kids: great,
      why: "Cosmonauts and chandeliers underground", about: "Start at Kosmonavtlar, then ride to Alisher Navoi and Paxtakor." }
  - { name: Amir Timur Square, is: square, area: Centre, at: [41.3112, 69.2797], fame: 4, minutes: 30, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Timur rides where Marx once stood", about: "The concrete lattice of Hotel Uzbekistan opens like a book behind him." }
  - { name: Museum of Applied Arts, is: museum, area: Centre, at: [41.3008, 69.2594], fame: 4, minutes: 60, tags: [art], setting: indoor, price: 1, hours: "09:00-18:00",
      why: "Suzanis in a diplomat's painted house", about: "The carved plaster reception room outdoes the exhibits." }
  - { name: Kukeldash Madrasa, aka: [Kukeldash Madrasah], is: landmark, area: Old town, at: [41.3233, 69.2362], fame: 3, minutes: 25, tags: [architecture, religion], setting: mixed, price: 1, hours: "09:00-18:00",
      why: "A working college from about 1570", about: "Calligraphers use some of the cells round its garden." }
  - { name: Independence Square, aka: [Mustaqillik Maydoni], is: square, area: Centre, at: [41.3160, 69.2690], fame: 3, minutes: 40, tags: [history], setting: outdoor, price: 0, hours: "08:00-21:00",
      why: "Silver storks and a mourning mother", about: "Brass pages list the Uzbek dead of the Second World War." }
  - { name: Tashkent TV Tower, aka: [Tashkent Tower], is: viewpoint, area: Yunusabad, at: [41.3456, 69.2846], fame: 3, minutes: 55, tags: [views], setting: indoor, price: 2, hours: "10:00-20:00", best: sunset,
      why: "Snow peaks beyond the rooftops", about: "A passport is needed for the lift in this three-legged mast." }
  - { name: Minor Mosque, is: mosque, area: Yunusabad, at: [41.3353, 69.2750], fame: 3, minutes: 30, tags: [architecture, religion], setting: mixed, price: 0, hours: "08:00-20:00; Fr 15:00-20:00",
      why: "White marble beside the Ankhor canal", about: "It opened in 2014, with a shaded towpath at its door." }
  - { name: Amir Timur Museum, is: museum, area: Centre, at: [41.3137, 69.2789], fame: 3, minutes: 45, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00",
      why: "A conqueror recast as national father", about: "Models of Timurid buildings stand under a gilded dome." }
  - { name: Magic City, is: theme-park, area: Centre, at: [41.3035, 69.2450], fame: 3, minutes: 90, tags: [local-life], setting: mixed, price: 0, hours: "10:00-22:00", best: evening, kids: great,
      why: "A toy castle with dancing fountains", about: "Entry is free, while the rides and aquarium charge." }
  - { name: Tashkent Botanical Garden, is: garden, area: Yunusabad, at: [41.3440, 69.3130], fame: 2, minutes: 70, tags: [nature], setting: outdoor, price: 1, hours: "09:00-17:00",
      why: "Half-wild woods for a hot day", about: "Bicycles can be hired for its long overgrown avenues." }
eateries:
  - { name: Besh Qozon, aka: [Central Asian Plov Centre], area: Yunusabad, at: [41.3475, 69.2853], cuisine: [uzbek], price: 1, serves: [lunch], diets: [halal], hours: "10:00-16:00", kids: great,
      why: "Plov from pans the size of ponds" }
  - { name: Caravan, area: Centre, at: [41.2855, 69.2580], cuisine: [uzbek], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-23:00",
      why: "Pumpkin manti among old textiles" }
  - { name: Afsona, area: Centre, at: [41.2995, 69.2775], cuisine: [uzbek], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-23:00",
      why: "Lighter Uzbek food on Shevchenko Street" }
  - { name: National Food, aka: [Milliy Taomlar], area: Old town, at: [41.3240, 69.2460], cuisine: [uzbek], price: 1, serves: [lunch, dinner], diets: [halal], hours: "08:00-21:00",
      why: "Norin cut by hand, near the circus" }
