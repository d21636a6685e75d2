name: Moab
aka: [Arches National Park, Canyonlands]
depth: short
country: US
region: north-america
timeZone: America/Denver
at: [38.5733, -109.5498]
categories: [adventure]
rhythm: nature
tagline: Stone arches and bottomless overlooks
expect: "A former uranium town on the Colorado serves as base for two national parks, and for bikers, rafters and jeep clubs. The parks have no food and very little water or shade. Check whether Arches needs a timed ticket for your dates. Midsummer is brutally hot, and some restaurants shut in winter."
highlights: [The walk to Delicate Arch, Dawn through Mesa Arch, The river loop at Dead Horse Point]
bestMonths: [3, 4, 5, 9, 10]
nights: [2, 4]
climate:
  highC: [6, 11, 18, 22, 28, 35, 38, 36, 31, 23, 14, 7]
  lowC: [-6, -3, 2, 6, 10, 15, 19, 18, 13, 5, -1, -6]
  rainDays: [3, 3, 3, 4, 3, 2, 3, 4, 4, 4, 3, 3]
closingDays: Dec 25 off
transport: { mode: car, kmh: 45, accessMinutes: 7, advice: "There is no public transport into the parks. An ordinary car reaches everything here; fill the tank in town.", links: [[Town, Arches, car, 40], [Town, Island in the Sky, car, 50], [Arches, Island in the Sky, car, 70], [Arches, Potash Road, car, 50], [Island in the Sky, Potash Road, car, 60], [Town, Potash Road, car, 22]] }
areas:
  - { name: Town, at: [38.5733, -109.5498], stay: true, about: "Motels and outfitters on Main Street." }
  - { name: Arches, at: [38.7200, -109.5600], about: "The park just across the river." }
  - { name: Island in the Sky, at: [38.4000, -109.8300], about: "A high mesa between two canyons." }
  - { name: Potash Road, at: [38.5600, -109.6150], about: "The riverside drive downstream." }
hubs:
  - { name: Grand Junction Airport, is: airport, code: GJT, at: [39.1175, -108.5300], by: car, minutes: 110, how: "Highway 128 along the river is slower and finer than the interstate." }
  - { name: Canyonlands Regional Airport, is: airport, code: CNY, at: [38.7600, -109.7450], by: car, minutes: 22, how: "Reserve a car or shuttle for its few flights." }
dishes:
  - { name: a green chile cheeseburger, for: meal, about: "The usual reward after a day on the rock." }
  - { name: Green River melon, for: snack, diets: [vegan, vegetarian], about: "Sold from roadside stands in late summer." }
  - { name: a Utah scone, for: snack, about: "Fried bread dough with honey butter." }
sights:
  - { name: Delicate Arch, is: hike, area: Arches, at: [38.7357, -109.5205], fame: 5, minutes: 160, tags: [nature, views], setting: outdoor, price: 2, hours: "24/7", effort: hard, best: sunset,
      why: "The arch on Utah's number plates", about: "It stays hidden until the last ledge of a climb over bare rock.", tip: "Carry two litres each, and a torch for the way down." }
  - { name: The Windows and Double Arch, aka: [Double Arch], is: nature, area: Arches, at: [38.6875, -109.5365], fame: 5, minutes: 90, tags: [nature], setting: outdoor, price: 2, hours: "24/7", kids: great,
      why: "Four huge arches from one car park", about: "You can clamber up beneath each of them." }
  - { name: Mesa Arch, is: viewpoint, area: Island in the Sky, at: [38.3890, -109.8680], fame: 5, minutes: 45, tags: [views], setting: outdoor, price: 2, hours: "24/7", best: morning, daylight: true,
      why: "A window on the lip of a cliff", about: "Its underside glows orange at sunrise." }
  - { name: Dead Horse Point, is: viewpoint, area: Island in the Sky, at: [38.4697, -109.7395], fame: 4, minutes: 70, tags: [views], setting: outdoor, price: 2, everyDay: true, daylight: true, hours: "06:00-22:00", best: sunset,
      why: "The Colorado, 600 metres below", about: "This state park charges its own fee." }
  - { name: Grand View Point, is: viewpoint, area: Island in the Sky, at: [38.3107, -109.8567], fame: 4, minutes: 75, tags: [views, nature], setting: outdoor, price: 2, hours: "24/7", daylight: true,
      why: "Canyons cut inside canyons", about: "An unfenced path continues to the tip of the mesa." }
  - { name: Landscape Arch, aka: [Devils Garden], is: hike, area: Arches, at: [38.7829, -109.5950], fame: 4, minutes: 80, tags: [nature], setting: outdoor, price: 2, hours: "24/7",
      why: "A thread of rock 88 metres long", about: "The gravel path runs between tall fins." }
  - { name: Park Avenue, is: viewpoint, area: Arches, at: [38.6245, -109.5995], fame: 3, minutes: 35, tags: [views], setting: outdoor, price: 2, hours: "24/7", daylight: true,
      why: "Thin slabs lined up like skyscrapers", about: "The Three Gossips stand at the far end." }
  - { name: Balanced Rock, is: landmark, area: Arches, at: [38.7013, -109.5660], fame: 3, minutes: 20, tags: [nature], setting: outdoor, price: 2, hours: "24/7", daylight: true,
      why: "A boulder on a wasting neck", about: "Its smaller neighbour fell in the 1970s." }
  - { name: Sand Dune Arch, is: nature, area: Arches, at: [38.7655, -109.5833], fame: 3, minutes: 35, tags: [nature], setting: outdoor, price: 2, hours: "24/7", kids: great,
      why: "A shaded sandpit through a slot", about: "It is the coolest spot in the park at noon." }
  - { name: Corona Arch, is: hike, area: Potash Road, at: [38.5745, -109.6325], fame: 3, minutes: 130, tags: [nature, adventure], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "A giant arch with no gate to queue at", about: "The trail involves a cable and a short ladder." }
  - { name: Moab Museum, is: museum, area: Town, at: [38.5732, -109.5483], fame: 2, minutes: 45, tags: [history], setting: indoor, price: 1, hours: "Tu-Sa 10:00-17:00",
      why: "Utes, ranchers and the uranium rush", about: "Its one main room changes often." }
  - { name: Stars at Panorama Point, is: activity, area: Arches, at: [38.7230, -109.5550], fame: 3, minutes: 45, tags: [science], setting: outdoor, price: 2, hours: "20:30-24:00; Mar 10-Sep 21:30-24:00; May-Aug 15 22:15-24:00", best: evening,
      why: "Benches laid out for the night sky", about: "The park stays open after dark." }
eateries:
  - { name: Milt's Stop & Eat, area: Town, at: [38.5672, -109.5420], cuisine: [burgers], price: 1, serves: [lunch, dinner], hours: "Tu-Su 11:00-20:00", kids: great,
      why: "Malts from a stand of 1954" }
  - { name: Moab Diner, area: Town, at: [38.5702, -109.5507], cuisine: [diner], price: 1, serves: [breakfast, lunch, dinner], hours: "Mo-Sa 06:00-21:00",
      why: "Eggs under green chile before dawn" }
  - { name: Moab Brewery, area: Town, at: [38.5625, -109.5495], cuisine: [pub], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-20:30",
      why: "Big tables under hanging kayaks" }
  - { name: Desert Bistro, area: Town, at: [38.5727, -109.5530], cuisine: [american], price: 4, serves: [dinner], hours: "Mar-Nov 17:00-21:00", book: advised,
      why: "Game in the town's old dance hall" }
