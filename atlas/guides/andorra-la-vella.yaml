name: Andorra la Vella
aka: [Andorra, Andorra la Vieja, Andorre-la-Vieille]
depth: short
country: AD
region: europe
timeZone: Europe/Andorra
at: [42.5075, 1.5245]
categories: [adventure]
rhythm: nature
tagline: Low taxes in a high valley
expect: "Europe's highest capital is mostly a long shopping street squeezed between mountains, with a scrap of old town. The reasons to stay are up the side valleys: ski slopes, lakes and tiny Romanesque churches. There is no railway, and Andorra is outside the EU, so mobile roaming can be very costly."
highlights: [Hot pools under a glass spire, The platform at Roc del Quer, A walk into the Madriu valley]
bestMonths: [1, 2, 3, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [9, 10, 14, 16, 20, 25, 28, 28, 23, 19, 12, 9]
  lowC: [-2, -1, 1, 3, 7, 10, 12, 12, 9, 6, 2, -1]
  rainDays: [6, 5, 6, 9, 11, 9, 7, 8, 8, 8, 7, 6]
closingDays: Jan 1,Mar 14,Sep 8,Dec 25 off
transport: { mode: car, kmh: 32, accessMinutes: 8, advice: "Buses run up each valley from the capital, but viewpoints and trailheads need a car. Winter tyres or chains are required in snow.", links: [[Canillo, Ordino, car, 35], [Coll d'Ordino, Canillo, car, 20], [Coll d'Ordino, Ordino, car, 30], [Coll d'Ordino, Capital, car, 40]] }
areas:
  - { name: Capital, aka: [Escaldes], at: [42.5080, 1.5290], stay: true, about: "Two towns that have grown into one." }
  - { name: Canillo, at: [42.5670, 1.6000], about: "The high parish on the road to France." }
  - { name: Ordino, at: [42.5565, 1.5335], stay: true, about: "The least built-up valley." }
  - { name: Coll d'Ordino, at: [42.5675, 1.5890], about: "The hairpin pass road high above Canillo." }
hubs:
  - { name: Andorra bus station, is: coach, at: [42.5055, 1.5290], by: walk, minutes: 10, how: "Coaches from Barcelona and Toulouse stop by the river." }
  - { name: Barcelona Airport, is: airport, code: BCN, at: [41.2890, 2.0740], by: bus, minutes: 220, how: "Direct coaches run several times a day; bring a passport." }
dishes:
  - { name: trinxat, for: meal, about: "Cabbage and potato fried with bacon." }
  - { name: escudella, for: meal, about: "A winter pot of meats, chickpeas and pasta." }
  - { name: grilled snails, for: snack, about: "Cooked on a tin tray and dipped in aioli." }
sights:
  - { name: Caldea, is: spa, area: Capital, at: [42.5115, 1.5372], fame: 5, minutes: 180, tags: [wellness], setting: mixed, price: 3, hours: "10:00-22:00", book: advised,
      why: "Thermal lagoons in a mirrored tower", about: "It admits children from five, and closes parts for maintenance in spring and autumn." }
  - { name: Old quarter, aka: [Barri Antic, Casa de la Vall], is: quarter, area: Capital, at: [42.5067, 1.5207], fame: 5, minutes: 50, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "A parliament the size of a farmhouse", about: "A few stone lanes link Sant Esteve church with the Casa de la Vall of 1580." }
  - { name: Avinguda Meritxell, is: shop, area: Capital, at: [42.5087, 1.5300], fame: 4, minutes: 80, tags: [shopping], setting: mixed, price: 0, hours: "10:00-20:00; Su 10:00-19:00",
      why: "Perfume, skis and a melting Dalí clock", about: "The shopping mile crosses the river by the sculpture." }
  - { name: Roc del Quer, is: viewpoint, area: Coll d'Ordino, at: [42.5675, 1.5910], fame: 4, minutes: 50, tags: [views], setting: outdoor, price: 1, hours: "May-Oct 10:00-17:00",
      why: "A glass-floored plank over the valley", about: "A sculpted figure sits calmly at the very end." }
  - { name: Madriu valley, aka: [Madriu-Perafita-Claror Valley], is: hike, area: Capital, at: [42.5040, 1.5530], fame: 4, minutes: 200, tags: [nature], setting: outdoor, price: 0, hours: "May-Oct 08:00-19:00", effort: hard,
      why: "The one big valley without a road", about: "A cobbled mule track climbs to the barns of Ràmio." }
  - { name: Santa Coloma church and Espai Columba, is: museum, area: Capital, at: [42.4942, 1.4977], fame: 3, minutes: 55, tags: [art, religion], setting: indoor, price: 1, hours: "Tu-Sa 10:00-14:00,15:00-18:00",
      why: "A round tower and its returned murals", about: "The frescoes came back from Berlin in 2007." }
  - { name: Meritxell Sanctuary, is: church, area: Canillo, at: [42.5545, 1.5908], fame: 3, minutes: 40, tags: [architecture, religion], setting: mixed, price: 0, hours: "We-Mo 09:00-13:00,15:00-18:00",
      why: "Bofill's arches open to the sky", about: "It replaced the national shrine that burnt in 1972." }
  - { name: Ordino village, is: quarter, area: Ordino, at: [42.5563, 1.5333], fame: 3, minutes: 45, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "What Andorra looked like before shops", about: "Slate-roofed houses cluster round the church." }
  - { name: Areny-Plandolit House, is: museum, area: Ordino, at: [42.5558, 1.5338], fame: 2, minutes: 55, tags: [history], setting: indoor, price: 1, hours: "Tu-Sa 10:00-14:00,15:00-18:00",
      why: "An ironmaster's mansion", about: "The family owned some of the first luxuries to reach the valleys." }
  - { name: Lake Engolasters, is: nature, area: Capital, at: [42.5195, 1.5680], fame: 3, minutes: 70, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A level walk among pines", about: "The reservoir lies at 1,616 metres, and its paths are icy in winter." }
  - { name: Sant Joan de Caselles, is: landmark, area: Canillo, at: [42.5708, 1.6078], fame: 3, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A Lombard belfry by the road", about: "The Romanesque chapel is usually unlocked only in high summer." }
  - { name: Rec del Solà, is: hike, area: Capital, at: [42.5105, 1.5230], fame: 2, minutes: 55, tags: [views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Allotments above the rooftops", about: "A paved path follows an irrigation channel on the sunny slope." }
eateries:
  - { name: Borda Estevet, area: Capital, at: [42.5040, 1.5160], cuisine: [andorran], price: 3, serves: [lunch, dinner], hours: "13:00-15:30,20:00-22:30", book: advised,
      why: "Meat on hot slate in an old barn" }
  - { name: La Borda Pairal 1630, area: Capital, at: [42.5062, 1.5180], cuisine: [andorran], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 13:00-15:30,20:00-22:30; Su 13:00-15:30",
      why: "Snails and grills within stone walls" }
  - { name: Topic, area: Ordino, at: [42.5555, 1.5332], cuisine: [european], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 12:30-22:00",
      why: "Fondue and Belgian beer in Ordino" }
