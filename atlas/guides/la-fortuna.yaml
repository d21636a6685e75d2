name: La Fortuna
aka: [Arenal, La Fortuna de San Carlos, Arenal Volcano]
depth: full
country: CR
region: latin-america
timeZone: America/Costa_Rica
at: [10.4715, -84.6450]
categories: [adventure]
rhythm: nature
tagline: Hot rivers under a jungle volcano
expect: >-
  La Fortuna is a small farming town turned activity base at the foot of Arenal, with hot springs and lodges strung along the road west.
  The volcano has shown no lava since 2010 and often hides in cloud for days. It rains in every month, least from February to April.
  Nearly every trail and pool is private and charges North American prices.
highlights: [Hanging bridges in the canopy, A swim below La Fortuna Waterfall, Hot springs after dark, Sloths through a guide's telescope]
bestMonths: [1, 2, 3, 4]
nights: [3, 5]
climate:
  highC: [28, 29, 30, 31, 31, 30, 29, 30, 30, 30, 28, 27]
  lowC: [20, 20, 20, 21, 22, 22, 22, 22, 21, 21, 21, 20]
  rainDays: [17, 12, 10, 10, 19, 22, 24, 23, 21, 22, 22, 20]
transport:
  mode: car
  kmh: 35
  accessMinutes: 6
  advice: >-
    The town is walkable but the sights are 5 to 25 km out, on roads without pavements. Hire a car, use red taxis or Uber, or take the pick-up that most tours include.
    Leave nothing in a parked car and avoid long drives after dark.
  links: [[Town centre, National park, car, 35], [Town centre, El Castillo, car, 45], [Town centre, Arenal dam, car, 32], [Waterfall road, National park, car, 45], [Waterfall road, El Castillo, car, 55], [Waterfall road, Arenal dam, car, 42], [Waterfall road, Hot springs road, car, 22], [Hot springs road, El Castillo, car, 35]]
areas:
  - { name: Town centre, at: [10.4715, -84.6450], stay: true, about: "A grid of cafés, hostels and tour desks around a park." }
  - { name: Hot springs road, at: [10.4880, -84.6900], stay: true, about: "Route 142, lined with resorts that face the cone." }
  - { name: Waterfall road, at: [10.4500, -84.6550], about: "Small farms and cabins south of town." }
  - { name: National park, at: [10.4600, -84.7400], about: "Old lava flows on the volcano's western side." }
  - { name: Arenal dam, at: [10.4780, -84.7600], about: "The forested east end of the country's largest lake." }
  - { name: El Castillo, at: [10.4290, -84.7480], about: "A quiet hill village between lake and cloud forest." }
hubs:
  - { name: San José Airport, aka: [Juan Santamaría International Airport], is: airport, code: SJO, at: [9.9981, -84.2041], by: car, minutes: 170, how: "Drive by San Ramón in daylight, or book a shared shuttle." }
  - { name: Liberia Airport, is: airport, code: LIR, at: [10.5990, -85.5380], by: car, minutes: 170, how: "The road runs by Tilarán and round the north shore of the lake." }
  - { name: La Fortuna bus terminal, is: coach, at: [10.4700, -84.6455], by: walk, minutes: 5, how: "Buses stop a block south of the park." }
dishes:
  - { name: a casado, for: meal, about: "The set plate of rice, beans, plantain and salad with meat or fish." }
  - { name: gallo pinto, for: meal, diets: [vegetarian], about: "Breakfast rice and beans fried with coriander, served with eggs." }
  - { name: chifrijo, for: snack, about: "A bar bowl of beans, rice, fried pork and fresh tomato salsa." }
  - { name: patacones, for: snack, diets: [vegetarian], about: "Flattened, twice-fried green plantain with bean dip." }
  - { name: café chorreado, for: drink, about: "Coffee dripped through a cloth sock on a wooden stand." }
sights:
  - { name: La Fortuna Waterfall, aka: [Catarata Río Fortuna], is: nature, area: Waterfall road, at: [10.4425, -84.6690], fame: 5, minutes: 120, tags: [nature], setting: outdoor, price: 2, hours: "07:00-16:30", best: morning, effort: moderate, kids: great,
      why: "A 70-metre plunge, 500 steps down", about: "The main pool is too violent for swimming, but the river beside it is calm and clear." }
  - { name: Místico Hanging Bridges, aka: [Mistico Park], is: hike, area: Arenal dam, at: [10.4880, -84.7538], fame: 5, minutes: 150, tags: [nature, animals, views], setting: outdoor, price: 3, hours: "06:30-16:00", best: morning, book: required, kids: great,
      why: "Six swaying spans in the treetops", about: "A three-kilometre paved loop on which a guide will find vipers, motmots and monkeys.", tip: "Closed shoes are compulsory." }
  - { name: Arenal Volcano National Park, is: hike, area: National park, at: [10.4610, -84.7440], fame: 5, minutes: 160, tags: [nature, views], setting: outdoor, price: 2, hours: "08:00-16:00", effort: moderate,
      why: "Climb onto the 1992 lava flow", about: "Flat trails through wild cane pass a giant ceiba on the way to the rocks.", tip: "Pay by card, and arrive before 2." }
  - { name: Tabacón Hot Springs, is: spa, area: Hot springs road, at: [10.4885, -84.7230], fame: 4, minutes: 210, tags: [wellness, nature], setting: outdoor, price: 4, hours: "10:00-22:00", book: required,
      why: "A whole hot river in a garden", about: "Volcanic water runs over falls and through rock pools, with few day passes sold." }
  - { name: EcoTermales, is: spa, area: Hot springs road, at: [10.4838, -84.6745], fame: 4, minutes: 120, tags: [wellness], setting: outdoor, price: 3, hours: "10:00-16:00,17:00-21:30", best: evening, book: required,
      why: "Quiet lamplit pools in the forest", about: "A family-owned spring that limits numbers at each session." }
  - { name: Baldi Hot Springs, is: spa, area: Hot springs road, at: [10.4828, -84.6790], fame: 3, minutes: 180, tags: [wellness], setting: outdoor, price: 3, hours: "10:00-22:00", kids: great,
      why: "Two dozen pools and fast slides", about: "The loud, cheerful choice, with swim-up bars and a splash area." }
  - { name: Arenal 1968 trails, is: hike, area: National park, at: [10.4715, -84.7385], fame: 4, minutes: 140, tags: [nature, views], setting: outdoor, price: 2, hours: "08:00-17:00", effort: moderate,
      why: "Across the rubble of the big eruption", about: "Two private loops climb to an open view of the cone and the lake." }
  - { name: Sky Adventures zip lines, aka: [Sky Trek], is: activity, area: El Castillo, at: [10.4245, -84.7355], fame: 4, minutes: 165, tags: [adventure, views], setting: outdoor, price: 4, hours: "08:00-16:00", book: required,
      why: "Long, fast cables over the lake view", about: "An open gondola goes up the ridge and seven lines bring you down." }
  - { name: Bogarín Trail, is: nature, area: Town centre, at: [10.4722, -84.6520], fame: 4, minutes: 110, tags: [animals, nature], setting: outdoor, price: 3, hours: "07:00-16:00", kids: great,
      why: "Wild sloths at the edge of town", about: "Pasture replanted as forest now shelters toucans, frogs and both kinds of sloth.", tip: "Without a guide and telescope you will see very little." }
  - { name: Balsa River rafting, is: activity, area: Town centre, at: [10.4712, -84.6462], fame: 4, minutes: 330, tags: [adventure, nature], setting: outdoor, price: 4, hours: "09:00-15:30", book: required, effort: moderate,
      why: "Warm class II and III rapids", about: "Outfitters collect you in town for two hours on the river and a farm lunch." }
  - { name: Rainforest Chocolate Tour, is: activity, area: Waterfall road, at: [10.4590, -84.6490], fame: 3, minutes: 105, tags: [food, history], setting: mixed, price: 3, hours: "08:00-09:45,10:00-11:45,13:00-14:45,15:00-16:45", book: advised, kids: great,
      why: "From cacao pod to warm spoonful", about: "Visitors crack, grind and taste under a roof on a small plantation." }
  - { name: Ecocentro Danaus, is: nature, area: Town centre, at: [10.4790, -84.6150], fame: 3, minutes: 80, tags: [animals, nature], setting: outdoor, price: 2, hours: "08:00-16:00", kids: great,
      why: "Boat-billed herons and dart frogs", about: "A pocket reserve with a lagoon and flat paths, east of town." }
  - { name: Arenal Oasis night walk, is: activity, area: Waterfall road, at: [10.4635, -84.6555], fame: 3, minutes: 120, tags: [animals, nature], setting: outdoor, price: 3, hours: "17:45-19:45", book: required, kids: great,
      why: "Red-eyed tree frogs by torchlight", about: "Naturalists lead small groups round the ponds of a family reserve." }
  - { name: Arenal Observatory Lodge trails, is: hike, area: National park, at: [10.4375, -84.7100], fame: 3, minutes: 180, tags: [nature, animals, views], setting: outdoor, price: 2, hours: "07:00-17:00", effort: moderate,
      why: "Bird feeders right under the cone", about: "A day pass to the volcanologists' old station covers gardens, a waterfall and a tower." }
  - { name: Lake Arenal boat trip, is: boat, area: Arenal dam, at: [10.4740, -84.7610], fame: 3, minutes: 120, tags: [views, nature], setting: outdoor, price: 3, hours: "08:00-18:00", book: advised, daylight: true,
      why: "The volcano from the water", about: "Launches and kayaks set out from the dam along coves with kingfishers and howlers." }
  - { name: Arenal Peninsula trail, aka: [Sector Península], is: nature, area: National park, at: [10.4625, -84.7625], fame: 2, minutes: 60, tags: [nature, views], setting: outdoor, price: 2, hours: "08:00-16:00",
      why: "A paved path to a lakeside tower", about: "The national park's easy section is covered by the same day's ticket." }
  - { name: Butterfly Conservatory, is: garden, area: El Castillo, at: [10.4290, -84.7525], fame: 3, minutes: 90, tags: [animals, science], setting: mixed, price: 2, hours: "08:30-16:00", kids: great,
      why: "Blue morphos hatching and flying", about: "Netted habitats and a frog house lead down to a river walk." }
  - { name: Canyoning with Pure Trek, is: activity, area: Town centre, at: [10.4710, -84.6480], fame: 3, minutes: 240, tags: [adventure], setting: outdoor, price: 4, hours: "07:00-11:00,12:00-16:00", book: required, effort: hard,
      why: "Abseil down forest waterfalls", about: "Morning and midday trips collect you from your hotel and need no experience." }
  - { name: El Salto swimming hole, is: nature, area: Waterfall road, at: [10.4580, -84.6425], fame: 3, minutes: 60, tags: [local-life, nature], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "The town's free rope swing", about: "A deep river pool lies under the bridge on the San Ramón road.", tip: "There is no lifeguard; stay out when the water is high or brown." }
  - { name: La Fortuna park, aka: [Parque de La Fortuna], is: square, area: Town centre, at: [10.4715, -84.6445], fame: 3, minutes: 30, tags: [local-life, views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Church tower and volcano in one frame", about: "Flower beds and benches where the town gathers as the heat fades." }
  - { name: Church of San Juan Bosco, is: church, area: Town centre, at: [10.4714, -84.6455], fame: 2, minutes: 15, tags: [religion], setting: indoor, price: 0, hours: "Mo-Sa 08:00-17:00",
      why: "A cool, plain parish church", about: "The concrete bell tower is the landmark from which all local addresses are given." }
  - { name: La Fortuna craft shops, is: shop, area: Town centre, at: [10.4708, -84.6465], fame: 2, minutes: 40, tags: [shopping, art], setting: indoor, price: 0, hours: "09:00-20:00",
      why: "Painted masks, woodwork and coffee", about: "Souvenir shops and small galleries line the main street west of the park." }
  - { name: Termales Los Laureles, is: spa, area: Hot springs road, at: [10.4875, -84.6820], fame: 2, minutes: 90, tags: [wellness, local-life], setting: outdoor, price: 2, hours: "10:00-21:00", best: evening, kids: great,
      why: "Where Costa Rican families soak", about: "Simple concrete pools with slides and picnic shelters, at a fraction of resort prices." }
eateries:
  - { name: Don Rufino, area: Town centre, at: [10.4711, -84.6425], cuisine: [costa-rican, steak], price: 3, serves: [lunch, dinner], hours: "12:00-21:30", book: advised, why: "Grandmother's chicken in banana leaf" }
  - { name: Soda Víquez, area: Town centre, at: [10.4703, -84.6468], cuisine: [costa-rican], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 11:00-21:00", why: "Casados with a choice of sides" }
  - { name: Soda La Hormiga, area: Town centre, at: [10.4697, -84.6448], cuisine: [costa-rican], price: 1, serves: [breakfast, lunch], hours: "Mo-Sa 06:30-16:00", why: "Cheap gallo pinto by the buses" }
  - { name: La Choza de Laurel, area: Town centre, at: [10.4712, -84.6500], cuisine: [costa-rican], price: 2, serves: [lunch, dinner], hours: "11:00-21:30", kids: great, why: "Wood-roasted chicken in an open barn" }
  - { name: Restaurante Nene's, area: Town centre, at: [10.4716, -84.6415], cuisine: [costa-rican, seafood], price: 2, serves: [lunch, dinner], hours: "11:30-22:00", why: "Ceviche and steak down a side lane" }
  - { name: Orgánico Fortuna, area: Town centre, at: [10.4712, -84.6432], cuisine: [cafe], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan, gluten-free], hours: "Mo-Sa 10:00-21:00", why: "Falafel, bowls and smoothies" }
  - { name: Rain Forest Café, area: Town centre, at: [10.4703, -84.6442], cuisine: [cafe], price: 1, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "07:00-19:00", why: "Sock-brewed coffee and pancakes" }
  - { name: Red Frog Coffee Roaster, area: Town centre, at: [10.4715, -84.6530], cuisine: [cafe], price: 2, serves: [breakfast, lunch], hours: "07:00-16:00", why: "Breakfast with beans roasted on site" }
  - { name: Chifa La Familia Feliz, area: Town centre, at: [10.4725, -84.6470], cuisine: [peruvian, chinese], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:30", why: "Peruvian stir-fries and causa" }
  - { name: Pollo Fortuneño, area: Town centre, at: [10.4708, -84.6478], cuisine: [costa-rican], price: 1, serves: [lunch, dinner], hours: "11:00-22:00", kids: great, why: "Roast chicken with tortillas" }
  - { name: Anch'io, area: Town centre, at: [10.4712, -84.6488], cuisine: [italian, pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00", why: "Thin pizza on a covered patio" }
  - { name: Chocolate Fusión, area: Town centre, at: [10.4720, -84.6460], cuisine: [cafe, desserts], price: 1, serves: [snack], diets: [vegetarian], hours: "10:00-20:00", why: "Handmade truffles and iced cacao" }
  - { name: Restaurante Tiquicia, area: Waterfall road, at: [10.4550, -84.6400], cuisine: [costa-rican], price: 2, serves: [lunch, dinner], hours: "Tu-Su 11:30-21:00", why: "Country cooking on the road south" }
  - { name: Que Rico Arenal, area: Hot springs road, at: [10.4935, -84.6960], cuisine: [italian, pizza], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00", why: "Pasta with the cone in front of you" }
  - { name: El Novillo del Arenal, area: Hot springs road, at: [10.4975, -84.7100], cuisine: [steak], price: 2, serves: [lunch, dinner], hours: "11:30-21:30", why: "Roadside steaks under a tin roof" }
  - { name: Arenal Observatory Lodge restaurant, area: National park, at: [10.4377, -84.7098], cuisine: [costa-rican], price: 3, serves: [lunch, dinner], hours: "11:30-16:00,18:00-20:30", why: "Lunch watched by coatis and toucans", tip: "Non-residents pay the trail fee at the gate." }
dayTrips:
  - { name: Río Celeste, at: [10.7160, -84.9870], by: car, minutes: 90, around: car, how: "Drive north-west by Guatuso, having bought a park ticket on the SINAC website.", about: "A river turned sky blue by minerals, on the side of Tenorio volcano.",
      sights: [
        { name: Río Celeste Waterfall, aka: [Tenorio Volcano National Park], is: hike, at: [10.7160, -84.9870], fame: 4, minutes: 180, tags: [nature], setting: outdoor, price: 2, hours: "08:00-16:00", book: required, effort: moderate, why: "A white fall into a milky blue pool", about: "A muddy trail goes on to the spot where two clear streams meet and change colour.", tip: "Heavy rain turns it brown. Last entry is at about 2, and swimming is banned." },
        { name: Árbol de la Paz, is: nature, at: [10.7270, -84.9530], fame: 2, minutes: 20, tags: [nature], setting: outdoor, price: 0, hours: "24/7", why: "A ceiba with roots taller than you", about: "The centuries-old tree stands beside the road east of the park." } ] }
  - { name: Caño Negro, at: [10.8940, -84.7900], by: car, minutes: 115, around: car, how: "Head north towards Los Chiles, or join a tour that includes the boat and lunch.", about: "Wetlands on the Río Frío near the Nicaraguan border.",
      sights: [
        { name: Caño Negro boat safari, is: boat, at: [10.8925, -84.7895], fame: 4, minutes: 150, tags: [animals, nature], setting: outdoor, price: 3, hours: "07:00-16:00", book: advised, kids: great, why: "Caimans, spoonbills and three monkeys", about: "Roofed boats drift along the banks, where birds crowd as the water drops from January." },
        { name: Caño Negro boardwalk, is: nature, at: [10.8900, -84.7910], fame: 2, minutes: 40, tags: [animals, views], setting: outdoor, price: 1, hours: "08:00-16:00", why: "A lookout tower over the lagoons", about: "A raised walkway leaves from the edge of the village." } ] }
  - { name: Bajos del Toro, at: [10.2400, -84.2800], by: car, minutes: 105, around: car, how: "Drive east through Aguas Zarcas and climb from Río Cuarto.", about: "A cool, wet valley of waterfalls behind Poás volcano.",
      sights: [
        { name: Catarata del Toro, is: nature, at: [10.2535, -84.2720], fame: 3, minutes: 110, tags: [nature, animals], setting: outdoor, price: 2, hours: "Mo-Sa 07:30-16:30", effort: moderate, why: "A 90-metre fall into an old crater", about: "Steps lead down to rust-streaked walls from a garden full of hummingbirds." },
        { name: Blue Falls, aka: [Las Gemelas], is: hike, at: [10.2520, -84.2690], fame: 3, minutes: 130, tags: [nature, adventure], setting: outdoor, price: 2, hours: "Mo-Sa 07:30-15:30", effort: moderate, why: "Twin falls and cold turquoise pools", about: "A farm track and a stream crossing lead to water in which you may swim." } ] }
