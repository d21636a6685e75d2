name: Brașov
aka: [Brasov, Kronstadt, Brassó]
depth: short
country: RO
region: europe
timeZone: Europe/Bucharest
at: [45.6425, 25.5890]
categories: [city, hidden-gems]
tagline: A Saxon town against the Carpathians
expect: >-
  German merchants built Brașov in a fold of forested mountain, and their walls, towers and great church remain.
  It is the usual base for Bran and the other Transylvanian castles. Weekend roads are jammed, and bears live in the woods right above town, so walk there only by day.
highlights: [Ottoman carpets in the Black Church, Red roofs from Mount Tâmpa, The secret stair at Bran]
bestMonths: [5, 6, 7, 8, 9, 10]
nights: [2, 3]
climate:
  highC: [0, 3, 9, 15, 20, 24, 26, 26, 21, 15, 8, 1]
  lowC: [-8, -6, -2, 3, 8, 11, 13, 12, 8, 3, -1, -6]
  rainDays: [6, 6, 7, 9, 11, 12, 10, 8, 7, 6, 6, 7]
closingDays: Jan 1,Dec 25 off
transport: { mode: bus, kmh: 20, accessMinutes: 11, advice: "The old town is walkable and city buses take bank cards. Buses for Bran leave from Autogara 2; a Bolt or Uber saves time.", links: [[Old Town, Bran, bus, 70], [Șchei, Bran, bus, 80]] }
areas:
  - { name: Old Town, at: [45.6420, 25.5890], stay: true, about: "The walled Saxon streets around Council Square." }
  - { name: Șchei, at: [45.6360, 25.5790], about: "The hillside quarter where Romanians had to live." }
  - { name: Bran, at: [45.5150, 25.3672], about: "A village at a mountain pass 30 kilometres south-west." }
hubs:
  - { name: Brașov station, is: station, at: [45.6612, 25.6135], by: bus, minutes: 20, how: "Bus 4 ends at Livada Poștei, beside the old town." }
  - { name: Brașov-Ghimbav Airport, is: airport, code: GHV, at: [45.7020, 25.5230], by: taxi, minutes: 25, how: "Flights are few, and many people use Bucharest, three hours away." }
dishes:
  - { name: bean soup in bread, for: meal, about: "Smoky and thick, in a hollowed loaf with red onion." }
  - { name: bulz, for: meal, about: "Shepherds' polenta baked around strong ewe's cheese." }
  - { name: kürtőskalács, for: snack, diets: [vegetarian], about: "Sweet dough turned on a spit until the sugar browns." }
sights:
  - { name: Council Square, aka: [Piața Sfatului], is: square, area: Old Town, at: [45.6423, 25.5890], fame: 5, minutes: 45, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Merchants' houses round the old hall", about: "The market place since the Middle Ages, with the mountain straight behind." }
  - { name: Black Church, aka: [Biserica Neagră], is: church, area: Old Town, at: [45.6410, 25.5880], fame: 5, minutes: 45, tags: [religion, history, art], setting: indoor, price: 1, hours: "Tu-Sa 10:00-16:00; Su 12:00-16:00",
      why: "A Gothic nave hung with Turkish rugs", about: "Traders gave the carpets after the fire of 1689." }
  - { name: Bran Castle, aka: [Dracula's Castle], is: castle, area: Bran, at: [45.5150, 25.3672], fame: 5, minutes: 120, tags: [history, architecture], setting: mixed, price: 2, hours: "09:00-16:00; Mo 12:00-16:00", kids: great, effort: moderate, book: advised, everyDay: true,
      why: "Turrets on a rock, sold as Dracula's", about: "A customs fort made into a home by Queen Marie, with hardly any link to Vlad." }
  - { name: Tâmpa cable car, is: ride, area: Old Town, at: [45.6392, 25.5935], fame: 4, minutes: 80, tags: [views, nature], setting: outdoor, price: 2, hours: "Tu-Su 09:30-16:30", kids: great,
      why: "Stand beside the hilltop letters", about: "A short forest walk from the top station reaches a platform over the town." }
  - { name: Rope Street, aka: [Strada Sforii], is: landmark, area: Old Town, at: [45.6396, 25.5886], fame: 3, minutes: 15, tags: [history], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Touch both walls at once", about: "A firemen's passage little more than a metre wide." }
  - { name: White Tower, aka: [Turnul Alb], is: viewpoint, area: Old Town, at: [45.6432, 25.5865], fame: 4, minutes: 35, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate, daylight: true,
      why: "Evening sun on the Black Church", about: "Steps climb to its terrace from the stream path behind the walls." }
  - { name: Catherine's Gate, is: landmark, area: Old Town, at: [45.6394, 25.5857], fame: 3, minutes: 15, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "A five-spired gatehouse of 1559", about: "Its corner turrets announced the town's right to pass a death sentence." }
  - { name: St Nicholas Church, is: church, area: Șchei, at: [45.6357, 25.5812], fame: 3, minutes: 35, tags: [religion, history], setting: mixed, price: 0, hours: "08:00-18:00",
      why: "Needle spires outside the walls", about: "Wallachian princes paid for the Orthodox church of the Romanian quarter." }
  - { name: First Romanian School, is: museum, area: Șchei, at: [45.6360, 25.5815], fame: 3, minutes: 45, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-16:00",
      why: "Old desks and an early printing press", about: "Lessons were first given in Romanian here in the 16th century." }
  - { name: Brașov Art Museum, is: gallery, area: Old Town, at: [45.6457, 25.5920], fame: 2, minutes: 50, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00", kids: dull,
      why: "Saxon portraits and Grigorescu", about: "A small survey of Transylvanian and Romanian painting." }
  - { name: Republicii Street, is: nightlife, area: Old Town, at: [45.6438, 25.5925], fame: 3, minutes: 50, tags: [nightlife, shopping], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Terraces down the middle of the road", about: "The main walking street stays busy until late." }
eateries:
  - { name: Sergiana, area: Old Town, at: [45.6452, 25.5897], cuisine: [romanian], price: 2, serves: [lunch, dinner], hours: "11:00-23:00", book: advised, why: "Crackling and stews in brick cellars" }
  - { name: La Ceaun, area: Old Town, at: [45.6437, 25.5928], cuisine: [romanian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00", why: "Soups from the cauldron" }
  - { name: Bistro de l'Arte, area: Old Town, at: [45.6431, 25.5900], cuisine: [bistro], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00", why: "Local produce in a hidden square" }
  - { name: Casa Românească, area: Șchei, at: [45.6360, 25.5795], cuisine: [romanian], price: 2, serves: [lunch, dinner], hours: "12:00-22:00", why: "Cabbage rolls on Piața Unirii" }
