name: Bath
aka: [Bath Spa, Aquae Sulis]
depth: short
country: GB
region: europe
timeZone: Europe/London
at: [51.3820, -2.3605]
categories: [city]
tagline: Hot springs and honey-coloured crescents
expect: "Britain's only hot springs drew the Romans and then Georgian society, which built a whole resort in one golden stone. The centre is small, with steep hills on every side. Weekends are crowded and costly, and nobody may swim in the Roman pool itself."
highlights: [Steam rising off the Great Bath, The sweep of the Royal Crescent, A rooftop soak at dusk]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [8, 9, 11, 14, 17, 20, 22, 21, 19, 15, 11, 8]
  lowC: [2, 2, 3, 5, 8, 11, 13, 13, 10, 8, 5, 2]
  rainDays: [13, 10, 10, 10, 10, 9, 9, 10, 10, 12, 13, 13]
closingDays: Dec 25,Dec 26 off
transport: { mode: bus, kmh: 15, accessMinutes: 12, advice: "Walk the centre, and catch a bus from near the station for the hilltop sights. Bank cards work on board.", links: [[Southern hills, Centre, walk, 25]] }
areas:
  - { name: Centre, at: [51.3815, -2.3590], stay: true, about: "The springs, the abbey and the river." }
  - { name: Upper Town, at: [51.3865, -2.3650], stay: true, about: "The Woods' terraces on the northern slope." }
  - { name: Southern hills, aka: [Widcombe], at: [51.3700, -2.3510], about: "Steep green suburbs behind the station." }
hubs:
  - { name: Bath Spa station, is: station, at: [51.3777, -2.3570], by: walk, minutes: 9, how: "London trains take about 80 minutes, and the abbey is straight ahead." }
  - { name: Bristol Airport, is: airport, code: BRS, at: [51.3865, -2.7110], by: bus, minutes: 80, how: "The A4 Air Decker bus runs direct." }
dishes:
  - { name: a Sally Lunn bun, for: snack, diets: [vegetarian], about: "A big, light brioche, halved and toasted." }
  - { name: a Bath bun, for: snack, diets: [vegetarian], about: "A smaller, sweeter bun with currants and crushed sugar." }
  - { name: Somerset cider, for: drink, about: "Dry, often still and stronger than beer." }
sights:
  - { name: Roman Baths, is: museum, area: Centre, at: [51.3811, -2.3596], fame: 5, minutes: 110, tags: [history], setting: mixed, price: 3, hours: "09:00-18:00", best: morning, kids: great, book: advised,
      why: "A Roman spa still filling itself", about: "Original pavements circle the green pool, near Minerva's gilt head and curses scratched on lead." }
  - { name: Royal Crescent and the Circus, aka: [Royal Crescent], is: quarter, area: Upper Town, at: [51.3870, -2.3675], fame: 5, minutes: 45, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Thirty houses as one palace", about: "Brock Street joins the son's crescent to the father's circle." }
  - { name: Bath Abbey, is: church, area: Centre, at: [51.3815, -2.3590], fame: 4, minutes: 40, tags: [religion, architecture], setting: indoor, price: 1, hours: "Mo-Sa 10:00-17:00; Su 13:15-14:30",
      why: "Fan vaults, and angels on ladders", about: "The last great Gothic church in England is lined with memorials to failed cures." }
  - { name: Thermae Bath Spa, is: spa, area: Centre, at: [51.3804, -2.3615], fame: 4, minutes: 135, tags: [wellness], setting: mixed, price: 3, hours: "09:00-21:00", best: sunset, kids: no, book: advised,
      why: "The spring water, in a rooftop pool", about: "Two-hour sessions for over-16s include a robe and towel." }
  - { name: Pulteney Bridge, is: landmark, area: Centre, at: [51.3829, -2.3578], fame: 4, minutes: 20, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7",
      why: "Shops on a bridge above a curved weir", about: "Robert Adam's design is best seen from Grand Parade." }
  - { name: No. 1 Royal Crescent, is: museum, area: Upper Town, at: [51.3868, -2.3670], fame: 3, minutes: 60, tags: [history], setting: indoor, price: 2, hours: "Feb-Dec Tu-Su 10:00-17:00",
      why: "A Georgian household, top to bottom", about: "The rooms are furnished as in the late 1700s." }
  - { name: Holburne Museum, is: gallery, area: Centre, at: [51.3859, -2.3510], fame: 3, minutes: 70, tags: [art], setting: indoor, price: 2, hours: "10:00-17:00; Su 11:00-17:00",
      why: "Gainsboroughs by a pleasure garden", about: "It closes the view down Great Pulteney Street." }
  - { name: Jane Austen Centre, is: museum, area: Upper Town, at: [51.3842, -2.3630], fame: 3, minutes: 60, tags: [history], setting: indoor, price: 2, hours: "10:00-16:30",
      why: "Her five uneasy years in Bath", about: "Costumed guides introduce a small exhibition on Gay Street." }
  - { name: Prior Park Landscape Garden, is: garden, area: Southern hills, at: [51.3665, -2.3450], fame: 3, minutes: 80, tags: [nature, views], setting: outdoor, price: 2, hours: "Sa,Su 10:00-16:00; Mar-Oct 10:00-17:00", effort: moderate,
      why: "A Palladian bridge in a steep valley", about: "The quarry owner Ralph Allen laid it out, and it has no car park." }
  - { name: Alexandra Park, is: viewpoint, area: Southern hills, at: [51.3745, -2.3590], fame: 3, minutes: 35, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true, best: sunset, effort: moderate,
      why: "The whole plan from Beechen Cliff", about: "A long flight of steps climbs from Widcombe." }
  - { name: Royal Victoria Park, is: park, area: Upper Town, at: [51.3870, -2.3740], fame: 2, minutes: 55, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A huge playground and a botanic garden", about: "Victoria opened it at the age of eleven." }
  - { name: Herschel Museum of Astronomy, is: museum, area: Centre, at: [51.3825, -2.3668], fame: 2, minutes: 45, tags: [science], setting: indoor, price: 2, hours: "Feb-Dec Tu-Su 10:00-17:00",
      why: "The back garden where Uranus was found", about: "William and Caroline Herschel made their telescopes in this terraced house." }
eateries:
  - { name: Sally Lunn's, area: Centre, at: [51.3808, -2.3582], cuisine: [british, cafe], price: 2, serves: [lunch, dinner, snack], diets: [vegetarian], hours: "10:00-20:30",
      why: "The bun, in one of the oldest houses" }
  - { name: The Pump Room, area: Centre, at: [51.3812, -2.3599], cuisine: [british], price: 3, serves: [lunch, snack], hours: "10:00-16:30", book: advised,
      why: "Afternoon tea to live piano" }
  - { name: The Scallop Shell, area: Centre, at: [51.3830, -2.3660], cuisine: [seafood, fish-and-chips], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:00-21:00", kids: great,
      why: "The day's fish on ice in a bathtub" }
  - { name: The Raven, area: Centre, at: [51.3830, -2.3617], cuisine: [pub], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian], hours: "12:00-21:00", kids: dull,
      why: "Pie, mash and a choice of gravy" }
  - { name: Yak Yeti Yak, area: Centre, at: [51.3803, -2.3570], cuisine: [nepalese], price: 2, serves: [dinner], diets: [vegetarian, vegan], hours: "Tu-Sa 18:00-22:00",
      why: "Momos in a Georgian basement" }
