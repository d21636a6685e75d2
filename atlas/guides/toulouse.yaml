name: Toulouse
aka: [Tolosa, La Ville Rose]
depth: short
country: FR
region: europe
timeZone: Europe/Paris
at: [43.6044, 1.4435]
categories: [city]
tagline: Pink brick, rugby and rockets
expect: "Toulouse is a student city of warm brick on the Garonne, with southern hours and a rich diet of duck. The old centre takes a day or two on foot. The aircraft and space museums lie on opposite outskirts and need half a day each, and August is hot and partly shut."
highlights: [The palm-tree vault of the Jacobins, Sunset on the Daurade quay, Walking through Concorde]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [10, 11, 15, 18, 21, 26, 28, 29, 25, 20, 14, 10]
  lowC: [3, 3, 6, 8, 12, 15, 17, 17, 14, 11, 6, 4]
  rainDays: [9, 8, 8, 9, 9, 7, 5, 6, 6, 8, 9, 9]
closingDays: Jan 1,May 1,Dec 25 off
transport: { mode: metro, kmh: 25, accessMinutes: 11, advice: "The centre is walkable. One Tisséo ticket covers the metro and the connecting tram or bus.", links: [[Blagnac, Capitole, tram, 55], [La Plaine, Capitole, bus, 40]] }
areas:
  - { name: Capitole, aka: [Centre], at: [43.6035, 1.4430], stay: true, about: "The medieval core between the boulevards and the river." }
  - { name: Carmes, at: [43.5965, 1.4470], stay: true, about: "Mansions, antique shops and gardens to the south." }
  - { name: Saint-Cyprien, at: [43.5990, 1.4310], about: "The more mixed quarter across the Pont Neuf." }
  - { name: Blagnac, at: [43.6590, 1.3610], about: "The Airbus suburb beside the airport." }
  - { name: La Plaine, at: [43.5865, 1.4930], about: "The eastern edge of town, by the ring road." }
hubs:
  - { name: Toulouse-Blagnac Airport, is: airport, code: TLS, at: [43.6305, 1.3740], by: bus, minutes: 35, how: "The airport shuttle stops at Jeanne d'Arc, Jean Jaurès and the station." }
  - { name: Toulouse Matabiau, is: station, at: [43.6112, 1.4537], by: metro, minutes: 12, how: "Line A is two stops from Capitole." }
dishes:
  - { name: cassoulet, for: meal, about: "White beans baked with duck confit and coarse sausage." }
  - { name: magret de canard, for: meal, about: "Duck breast grilled pink like a steak." }
  - { name: candied violets, for: snack, about: "The city's flower, crystallised in sugar." }
sights:
  - { name: Place du Capitole, aka: [Capitole de Toulouse], is: square, area: Capitole, at: [43.6044, 1.4435], fame: 5, minutes: 45, tags: [architecture, art], setting: outdoor, price: 0, hours: "24/7",
      why: "The long pink front of the town hall", about: "Its painted reception rooms are free to enter when there are no weddings." }
  - { name: Basilica of Saint-Sernin, is: church, area: Capitole, at: [43.6084, 1.4418], fame: 5, minutes: 45, tags: [religion, architecture], setting: indoor, price: 0, hours: "Mo-Sa 09:30-18:00; Su 14:00-17:30",
      why: "A giant of Romanesque brick", about: "It was built wide enough for crowds of pilgrims on their way to Santiago." }
  - { name: Jacobins Convent, aka: [Church of the Jacobins], is: church, area: Capitole, at: [43.6036, 1.4402], fame: 4, minutes: 50, tags: [architecture, religion], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "One column sprouting 22 ribs", about: "The Dominicans' mother church holds the remains of Thomas Aquinas." }
  - { name: Cité de l'Espace, is: museum, area: La Plaine, at: [43.5866, 1.4932], fame: 4, minutes: 270, tags: [science], setting: mixed, price: 3, hours: "Tu-Su 10:00-17:00; Apr-Aug 10:00-18:00; Jan 5-Feb 5 off", kids: great,
      why: "Board a Mir space station", about: "A full-size Ariane 5 stands over a planetarium and training simulators." }
  - { name: Aeroscopia, is: museum, area: Blagnac, at: [43.6598, 1.3605], fame: 4, minutes: 130, tags: [science, history], setting: indoor, price: 2, hours: "09:30-18:00", kids: great,
      why: "Inside a Concorde and an A380", about: "The aircraft collection is next to the assembly halls." }
  - { name: Daurade quay, aka: [Port de la Daurade, Pont Neuf], is: viewpoint, area: Capitole, at: [43.6013, 1.4388], fame: 4, minutes: 45, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Brick turning red over the Garonne", about: "Students picnic on the bank opposite the dome of La Grave." }
  - { name: Victor Hugo Market, is: market, area: Capitole, at: [43.6063, 1.4466], fame: 3, minutes: 40, tags: [food], setting: indoor, price: 0, hours: "Tu-Su 07:00-13:30", best: morning,
      why: "Coils of sausage under a car park", about: "Shoppers carry cheese and ham to the wine counters between the stalls." }
  - { name: Bemberg Foundation, aka: [Hôtel d'Assézat], is: gallery, area: Capitole, at: [43.6003, 1.4420], fame: 3, minutes: 75, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00", kids: dull,
      why: "Bonnards in a woad merchant's palace", about: "One man's collection occupies the finest Renaissance house in town." }
  - { name: Musée des Augustins, is: gallery, area: Capitole, at: [43.6010, 1.4462], fame: 3, minutes: 80, tags: [art], setting: indoor, price: 1, hours: "Th-Mo 12:00-18:00",
      why: "Carved capitals and howling gargoyles", about: "Sculpture saved from demolished cloisters is shown in a Gothic friary." }
  - { name: Les Abattoirs, is: gallery, area: Saint-Cyprien, at: [43.6010, 1.4293], fame: 2, minutes: 70, tags: [art], setting: indoor, price: 2, hours: "We-Su 12:00-18:00",
      why: "Modern art in the old slaughterhouse", about: "Changing shows fill a brick nave by a riverside garden." }
  - { name: Muséum de Toulouse, is: museum, area: Carmes, at: [43.5940, 1.4493], fame: 3, minutes: 90, tags: [science, animals], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00", kids: great,
      why: "A wall of leaping skeletons", about: "The natural history museum opens on to the Jardin des Plantes." }
  - { name: Japanese Garden, is: garden, area: Capitole, at: [43.6123, 1.4322], fame: 2, minutes: 30, tags: [nature], setting: outdoor, price: 0, hours: "08:00-18:00",
      why: "A red bridge among clipped pines", about: "It lies in Compans-Caffarelli park, a step from the Canal du Midi." }
eateries:
  - { name: Le Colombier, area: Capitole, at: [43.6088, 1.4473], cuisine: [french], price: 3, serves: [lunch, dinner], hours: "Tu-Fr 12:00-14:00,19:15-22:00; Sa 19:15-22:00; Aug off", book: advised,
      why: "Cassoulet with goose, to an old recipe" }
  - { name: Restaurant Émile, area: Capitole, at: [43.6022, 1.4480], cuisine: [french], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 12:00-14:00,19:30-22:00", book: advised,
      why: "A terrace on Place Saint-Georges" }
  - { name: L'Entrecôte, area: Capitole, at: [43.6070, 1.4475], cuisine: [steakhouse], price: 2, serves: [lunch, dinner], hours: "12:00-14:00,19:00-22:30",
      why: "Steak, secret sauce and endless chips" }
  - { name: La Faim des Haricots, area: Capitole, at: [43.6020, 1.4440], cuisine: [vegetarian], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Mo-Sa 12:00-14:30,19:00-22:00",
      why: "Help yourself to salads and tarts" }
