import { boulder, type CragSketch, sport, trad } from './sketch';

export const ALDERFORD_CRAGS = {
  'heron-buttress': {
    approachText:
      'Park by Alderford bridge and follow the west bank upstream to the second stile. A cairned path zigzags up through the beeches and meets the rock under Main Wall. In the sun until two; The Rookery stays dry in light rain.',
    approachMinutes: 12,
    stone: 'sandstone',
    season: 'dawn',
    hero: 'buttress',
    walls: {
      'Main Wall': [
        sport(
          'Left sector',
          'face',
          25,
          'Early Bird 5c; Morning Tide 6b; Grey Heron 7a; Eel Pie 6c; Stand on One Leg 6b+; Patience of a Saint 7a+',
        ),
        sport(
          'Right sector',
          'face',
          28,
          'The Bill, Please 6c+; Stickleback 6a+; No Egrets 7b; Je Ne Egrette Rien 7b+; Heron Now 7a; Bittern Twisted 6c; Slow Wingbeat 6a',
        ),
      ],
      'Riverside Wall': [
        sport(
          'The Shallows',
          'slab',
          14,
          'Duckling 4a; Wet Socks 4c; Pooh Sticks 5a; Minnow 4b; Dabbling 5b; Water off a Duck’s Back 5c; Toe in the Water 5a',
        ),
        sport(
          'The Weir',
          'face',
          19,
          'Dipper 6a; Kingfisher Blue 6a+; One Good Tern 6b; Moorhen Enough 6b+; Bald as a Coot 6c; Mayfly 5c; Swan Song 6a',
        ),
      ],
      'The Rookery': [
        sport(
          'Under the roof',
          'steep',
          22,
          'Stone the Crows 7a; Attempted Murder 7b; Rook, Line and Sinker 7c; Pecking Order 7a+; Stark Raven Mad 8a; Caws and Effect 7c+; Nevermore 8b',
        ),
        sport(
          'The Nest',
          'face',
          20,
          'One for Sorrow 6c+; Two for Joy 6b; Empty Nester 6a+; Jackdaw’s Hoard 6b+; Ruffled Feathers 6c; Flown the Coop 7a',
        ),
      ],
      'Anglers’ Bay': [
        sport(
          'The Jetty',
          'face',
          17,
          'The One That Got Away 6c; Catch and Release 6a; It Was This Big 6b+; Reel Life 5c; Carp Diem 6b; Precarious Perch 6a+',
        ),
        trad(
          'The Reeds',
          'crack',
          16,
          'Tickling Trout 5a; Waders 4b; Can of Worms 5c; Old Pike 6a+; Off the Hook 5b',
        ),
      ],
      'The Beak': [
        sport(
          'Upper tier',
          'steep',
          82,
          'Migration 6a+; Long Neck 7c; Bird’s-Eye View 6b+; South for the Winter 7a; Last Light on the Alder 6c',
        ),
      ],
    },
    classics: {
      'Grey Heron':
        'The line of the valley. Follow the grey streak on small, perfect edges to a one-legged rest, wait until you are ready, then strike for the slot.',
      'Morning Tide':
        'Ripples of orange rock that catch the first sun. Steady all the way, with one long pull at the fifth bolt.',
      'Eel Pie':
        'Wriggle up the slippery groove and escape right before it closes. Much easier once you find the knee.',
      'Long Neck':
        'Two pitches of wall climbing lead to the prow, with the river under your heels. The crux is the last move. Three abseils to get down.',
      Duckling: 'Where most of the valley learned to lead. Big holds and close bolts.',
    },
  },
  'owl-slabs': {
    approachText:
      'From the forestry gate on the Alderford road, take the track to the second bend, then the path beside the stream. The slabs are best on a cold afternoon, and need two dry days after rain.',
    approachMinutes: 10,
    stone: 'granite',
    season: 'noon',
    hero: 'slab',
    walls: {
      'Nursery Slab': [
        sport(
          'Fledglings',
          'slab',
          14,
          'Owlet 3; First Flight 4a; Twit 4b; Twoo 4c; Look, No Hands 5a; Past Your Bedtime 5b',
        ),
        sport(
          'The Barn',
          'slab',
          18,
          'Barn Dance 5b; Pellet 5a; Mouse for Supper 5c; Pea-Green Boat 4c; Runcible Spoon 6a',
        ),
      ],
      'Great Slab': [
        sport(
          'Tawny side',
          'slab',
          28,
          'Owl Be Back 6a; Smear Campaign 6b; Stranger Than Friction 6c; Couldn’t Give a Hoot 6a+; Talon Show 6b+; Irritable Owl Syndrome 6c',
        ),
        trad(
          'Snowy side',
          'slab',
          26,
          'Silent Flight 5c; Wise After the Event 6a; The Parliament 5a; Night Shift 4c; Head on Backwards 5b',
        ),
      ],
      'Moonlight Apron': [
        sport(
          'The Apron',
          'slab',
          68,
          'Minerva 5a; Small Hours 5b; Whoo Dares Wins 6a; Calf Burner 5c; Lamplighter 4c; Forty Winks 5c; Dusk till Dawn 6a+; Home Before Dark 4b',
        ),
      ],
    },
    classics: {
      'Stranger Than Friction':
        'There are no holds between the fourth bolt and the sixth. Keep your heels low and keep walking.',
      Minerva: 'A friendly first multi-pitch, with a ledge big enough for lunch.',
    },
  },
  'mill-blocks': {
    approachText:
      'Use the old mill yard above Millbeck. Cross the leat by the plank and the first boulders appear among the oaks. Landings are flat and the path takes a pushchair. Please stay off the sandstone while it is damp.',
    approachMinutes: 5,
    stone: 'sandstone',
    season: 'noon',
    hero: 'boulders',
    notices: [
      {
        id: 'mill-yard',
        kind: 'parking',
        text: 'The mill yard holds twelve cars. When it is full, park in Millbeck and walk up: tractors need the whole lane.',
        from: null,
        until: null,
        yearly: false,
      },
    ],
    walls: {
      'The Millstone': [
        boulder(
          'Front face',
          'face',
          4,
          'Daily Grind 5A; Run of the Mill 4B; Grist 6A; Nose to the Grindstone 6C; The Miller’s Thumb 7A; Against the Grain 6B+',
        ),
        boulder(
          'Back side',
          'steep',
          4,
          'Wheat from the Chaff 6B; Stoneground 7A+; Stoneground Sit 7B+; Rye Smile 5C; Barley There 6C+; Spelt Wrong 6A+',
        ),
      ],
      'Wheel Pit': [
        boulder(
          'The Wheel',
          'steep',
          4,
          'Overshot 7A; Undershot 6B; Cog in the Machine 6A; Reinventing the Wheel 7B; Spoke Too Soon 6C; Full Circle 7C',
        ),
        boulder(
          'The Leat',
          'slab',
          3,
          'Sluice 4A; Millpond 3A; Tailrace 4C; Go with the Flow 3C; Weir and Tear 5B; Dam Close 5C; Water Under the Bridge 4B',
        ),
      ],
      'The Granary': [
        boulder(
          'Sack Block',
          'face',
          3,
          'Sack Race 3B; Hopper 4A; Weevil Knievel 6B; Lesser of Two Weevils 5A; Mill Cat 4C; Harvest Mouse 3A; The Last Straw 6A',
        ),
        boulder(
          'Loft Block',
          'face',
          5,
          'Hoist 5B; Trapdoor 6A+; Flour Power 6C; Dust to Dust 5C; Cereal Offender 7A; Sow Your Oats 5A',
        ),
      ],
      'Quixote Boulders': [
        boulder(
          'The Giant',
          'steep',
          5,
          'Tilting at Windmills 7B; Sancho 6A; Dulcinea 6C+; Rocinante 6B; Knight Errant 7A+; Barber’s Basin 5C; Giants, I Tell You 8A',
        ),
        boulder(
          'The Donkey',
          'slab',
          3,
          'Donkey Work 4C; Carrot 3B; Stick 4A; Hind Legs 5B; Stubborn Streak 6A+; Long Way to La Mancha 5A',
        ),
      ],
    },
    classics: {
      'The Miller’s Thumb': 'One pinch, one smear and one slap. People drive a long way to fall off it.',
      'Weevil Knievel': 'Jump from the rail to the lip. A run-up is considered cheating.',
    },
  },
  'bakehouse-cave': {
    approachText:
      'Park as for Mill Blocks, walk through the boulders and climb the steps behind the ruined bakehouse. The cave stays dry in any storm, but it faces south and lives up to its name from June to September.',
    approachMinutes: 15,
    stone: 'limestone',
    season: 'autumn',
    hero: 'cave',
    walls: {
      'The Oven': [
        sport(
          'Bottom shelf',
          'steep',
          18,
          'Preheat 6c; Half Baked 7a; Knead for Speed 7b; Burden of Proof 7c; Soggy Bottom 7a+; Pain au Chocolat 7b+',
        ),
        sport(
          'Top shelf',
          'steep',
          30,
          'Gas Mark Nine 8a+; Upside-Down Cake 8a; Baker’s Dozen 7c+; No Pain, No Grain 8b; The Upper Crust 8c; Burnt Offering 8b+; Toast 7c',
        ),
      ],
      'The Pantry': [
        sport(
          'Bread bin',
          'face',
          16,
          'Use Your Loaf 6a+; Starter 5c; Slow Rise 6b; Crumbs 6b+; The Yeast of My Worries 6c; Roll Reversal 6c+; Butter Side Down 7a',
        ),
        boulder(
          'The Hearth',
          'steep',
          3,
          'Hot Cross Guns 7A; Pretzel Logic 7B; Rolling Pin 6B; Oven Gloves 6C; Jam Doughnut 6A+; Takes the Biscuit 7C; Easy as Pie 7A+',
        ),
      ],
    },
    classics: {
      'Upside-Down Cake':
        'Straight through the roof on stalactites. Bring two kneepads and a patient belayer.',
    },
  },
  'badger-wood': {
    approachText:
      'From the mill yard follow the bridleway east to a split beech, then drop left into the hollow. The blocks are shady and slow to dry. Leave by dusk, when the residents come out.',
    approachMinutes: 14,
    stone: 'granite',
    season: 'autumn',
    hero: 'boulders',
    walls: {
      'The Sett': [
        boulder(
          'Front door',
          'steep',
          4,
          'Game, Sett and Match 7A; Brock Bottom 6B; Black and White 6A; Stop Badgering Me 6C; Sett in Stone 7B; Humbug 5B; Earthworm Breakfast 5C',
        ),
        boulder(
          'Back door',
          'face',
          3,
          'Snuffle 4A; Claw Marks 6A+; Nocturne 6B+; Bristle 5A; Dig Deep 6C+; Cub Scout 3C; Fresh Bedding 4C',
        ),
      ],
      'Fairy Ring': [
        boulder(
          'The Toadstool',
          'steep',
          4,
          'Morel Support 6A; Morel Dilemma 6C; Not Mushroom 5C; Destroying Angel 7C; Penny Bun 4B; Puffball 5A; Spore Loser 7A+',
        ),
        boulder(
          'The Stump',
          'slab',
          3,
          'Gathers No Moss 4C; Lichen It So Far 3B; Fiddlehead 4A; With Fronds Like These 5B; Woodlouse 2C; Stumped 6B; Leaf It Out 3C',
        ),
      ],
      'Far Hollow': [
        boulder(
          'Fox Block',
          'face',
          4,
          'Outfoxed 6B+; Brush with Danger 6A; Sour Grapes 7A; Gone to Earth 5C; Henhouse Raid 6C; Vixen 5B',
        ),
        boulder(
          'Acorn Block',
          'slab',
          3,
          'Little Acorns 3A; Beech Holiday 4B; Barking Up the Wrong Tree 5C; Conker the World 5A; Weaselly Done 4A; Stoatally Different 6A+',
        ),
      ],
    },
    wallsWithoutTopo: ['Far Hollow'],
    classics: {
      'Game, Sett and Match': 'Start lying in the mouth of the hole and hug your way out along the keel.',
    },
  },
} satisfies Record<string, CragSketch>;
