name: Monaco
aka: [Monte Carlo, Monte-Carlo]
depth: short
country: MC
region: europe
timeZone: Europe/Monaco
at: [43.7370, 7.4215]
categories: [city]
tagline: A cliff, a casino and a lot of yachts
expect: "The second smallest state in the world is a steep stack of flats round one harbour, and a day or two covers it. Gardens and gawping are free, while beds are so dear that most people stay in Nice. Grandstands block the port for weeks round the Grand Prix, and some EU phone plans do not apply."
highlights: [The gaming rooms of the Casino, The aquarium on the Rock, Walking the Grand Prix circuit]
bestMonths: [4, 5, 6, 9, 10]
nights: [1, 2]
climate:
  highC: [13, 13, 15, 17, 20, 24, 27, 27, 24, 20, 17, 14]
  lowC: [8, 8, 10, 12, 16, 19, 22, 22, 19, 16, 12, 9]
  rainDays: [6, 5, 5, 7, 5, 4, 2, 2, 5, 7, 8, 6]
closingDays: Dec 25 off
transport: { mode: bus, kmh: 15, accessMinutes: 9, advice: "Free public lifts and escalators take the sting out of the slopes. Buses 1 and 2 link the Rock with the Casino.", links: [[Monaco-Ville, La Condamine, walk, 14], [Monaco-Ville, Monte Carlo, bus, 20], [Monaco-Ville, Fontvieille, walk, 20]] }
areas:
  - { name: Monaco-Ville, aka: [The Rock], at: [43.7310, 7.4235], about: "The old town on its flat-topped headland." }
  - { name: Monte Carlo, at: [43.7410, 7.4290], stay: true, about: "The casino quarter and the shore beyond it." }
  - { name: La Condamine, at: [43.7350, 7.4205], stay: true, about: "Everyday streets behind the main harbour." }
  - { name: Fontvieille, at: [43.7275, 7.4180], about: "A district built on land taken from the sea." }
hubs:
  - { name: Nice Côte d'Azur Airport, is: airport, code: NCE, at: [43.6600, 7.2055], by: train, minutes: 60, how: "Trains from Nice Saint-Augustin, near the terminals, take about half an hour." }
  - { name: Monaco-Monte-Carlo station, is: station, at: [43.7385, 7.4195], by: walk, minutes: 10, how: "Take the Sainte-Dévote exit for the port." }
dishes:
  - { name: barbajuans, for: snack, about: "Fried parcels of chard and ricotta." }
  - { name: stocafi, for: meal, about: "Dried cod stewed with tomato and olives." }
  - { name: fougasse monégasque, for: snack, about: "An orange-flower biscuit bread with red and white aniseed." }
sights:
  - { name: Monte Carlo Casino, aka: [Casino de Monte-Carlo], is: landmark, area: Monte Carlo, at: [43.7392, 7.4280], fame: 5, minutes: 55, tags: [architecture, history], setting: indoor, price: 2, hours: "10:00-13:00",
      why: "Gilded salons before play begins", about: "Mornings are for sightseers; from two o'clock it admits only adults with passports." }
  - { name: Oceanographic Museum, is: aquarium, area: Monaco-Ville, at: [43.7307, 7.4255], fame: 5, minutes: 120, tags: [animals, science], setting: indoor, price: 2, hours: "10:00-18:00", kids: great,
      why: "Cousteau's museum, sheer above the sea", about: "Reef tanks lie below halls of polar expedition gear, and turtles swim outside." }
  - { name: Old town on the Rock, aka: [Place du Palais], is: quarter, area: Monaco-Ville, at: [43.7312, 7.4215], fame: 4, minutes: 55, tags: [history, views], setting: outdoor, price: 0, hours: "24/7", best: morning, effort: moderate,
      why: "Guards change daily at 11:55", about: "The palace square looks down on a harbour on each side." }
  - { name: Prince's Palace, aka: [Palais Princier], is: palace, area: Monaco-Ville, at: [43.7314, 7.4203], fame: 4, minutes: 50, tags: [history, art], setting: indoor, price: 2, hours: "Apr-Oct 10 10:00-17:00",
      why: "The Grimaldis' throne room", about: "Renaissance frescoes were lately found under the paint of the state apartments." }
  - { name: Monaco Cathedral, is: church, area: Monaco-Ville, at: [43.7302, 7.4226], fame: 3, minutes: 20, tags: [religion], setting: indoor, price: 0, hours: "09:00-18:00; Su 12:00-18:00",
      why: "Grace Kelly's wedding church and grave", about: "The princes lie in a half circle behind the altar." }
  - { name: Port Hercule, is: quarter, area: La Condamine, at: [43.7350, 7.4220], fame: 4, minutes: 45, tags: [sport, views], setting: outdoor, price: 0, hours: "24/7",
      why: "Superyachts beside the starting grid", about: "The racing line can be followed on foot round the swimming pool and through the tunnel." }
  - { name: Prince's Car Collection, is: museum, area: La Condamine, at: [43.7355, 7.4218], fame: 3, minutes: 60, tags: [sport, history], setting: indoor, price: 2, hours: "10:00-18:00", kids: great,
      why: "State limousines and Formula One cars", about: "Rainier III's garage has moved to the quayside." }
  - { name: Saint-Martin Gardens, is: garden, area: Monaco-Ville, at: [43.7298, 7.4240], fame: 3, minutes: 30, tags: [nature, views], setting: outdoor, price: 0, hours: "09:00-18:00",
      why: "Pines and agaves on the cliff edge", about: "Paths wind between the cathedral and the aquarium." }
  - { name: Japanese Garden, is: garden, area: Monte Carlo, at: [43.7422, 7.4308], fame: 2, minutes: 25, tags: [nature], setting: outdoor, price: 0, hours: "09:00-17:45",
      why: "Carp ponds among the towers", about: "A tea house and waterfall sit next to the new Mareterra promenade." }
  - { name: Larvotto Beach, is: beach, area: Monte Carlo, at: [43.7460, 7.4345], fame: 3, minutes: 100, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Imported shingle, free to all", about: "Two sheltered coves have jellyfish nets in summer." }
  - { name: Princess Grace Rose Garden, is: garden, area: Fontvieille, at: [43.7268, 7.4190], fame: 2, minutes: 30, tags: [nature], setting: outdoor, price: 0, hours: "08:00-18:00",
      why: "Three hundred kinds of rose", about: "Her husband planted it as a memorial, and it peaks in May." }
  - { name: Casino Square by night, aka: [Place du Casino], is: square, area: Monte Carlo, at: [43.7396, 7.4273], fame: 4, minutes: 40, tags: [nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "A slow parade of Ferraris", about: "Valets line up the best cars outside the Hôtel de Paris." }
eateries:
  - { name: Café de Paris, area: Monte Carlo, at: [43.7398, 7.4280], cuisine: [french], price: 4, serves: [breakfast, lunch, dinner, drinks], hours: "08:00-23:30",
      why: "Crêpes Suzette facing the Casino" }
  - { name: U Cavagnetu, area: Monaco-Ville, at: [43.7312, 7.4232], cuisine: [monegasque], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:30",
      why: "Barbajuans in an old-town lane" }
  - { name: Castelroc, area: Monaco-Ville, at: [43.7307, 7.4213], cuisine: [monegasque], price: 3, serves: [lunch], hours: "Tu-Sa 12:00-14:30",
      why: "Local recipes opposite the palace" }
  - { name: Quai des Artistes, area: La Condamine, at: [43.7327, 7.4235], cuisine: [french, seafood], price: 3, serves: [lunch, dinner], hours: "12:00-14:30,19:30-22:30",
      why: "A Paris-style brasserie on the port" }
